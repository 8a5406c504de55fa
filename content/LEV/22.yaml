title: Give God your best
story: Priests, feasts and lamps
intro: The gifts that people bring are holy, so the priests must handle them with care. And nobody should give God a thing just because he does not want it himself.
talk: What is the difference between giving away something you love and giving away something you did not want anyway?
speeches: |
  2-9 Tell Aaron ... | god | seriously
  10-16 No stranger ... | god | carefully
  18 Speak to Aaron | god | firmly
  27 When a bull | god | gently
scenes:
  - from: 1
    title: When the sun is down
    alt: A priest washes at a basin and watches the sun go down, his bread waiting beside him.
    picture: |
      desert sunset close
      priest 26 pouring peaceful holding:pitcher focus
      basin 54 size:0.85
      basket 84 bread size:1.2
      sun 72 y:42
  - from: 10
    title: Home to her father’s table
    alt: An old priest welcomes his widowed daughter home to a table set with bread.
    picture: |
      house-interior dusk close
      widow 30 embracing happy focus
      priest 54 old left embracing joyful
      table 84 size:0.7
      bread on:table size:1.8
      bundle 10 y:98
  - from: 17
    title: The best of the flock
    alt: A shepherd and his girl show a priest their finest ram, and he looks it over carefully.
    picture: |
      pasture noon
      sheep 50 far count:4 spread:40
      ram 55 size:1.3 y:96 focus
      shepherd 11 speaking happy
      girl 26 happy y:98
      priest 88 left thinking happy
  - from: 26
    title: Seven days with its mother
    alt: A newborn calf, lamb and kid each stay close beside their mothers.
    picture: |
      pasture dawn
      cow 34 middle size:1.2
      calf 28 lying y:96 focus
      sheep 82 left
      lamb 60 y:97
      goat 84 back left size:1.3
      goat 70 back size:0.8
      butterfly 66 y:42
notes: |
  4 | bodily | A priest who is sick or unclean must wait before he eats the holy food.
  24 | bodily | An animal that has been maimed must not be offered.
echoes: |
  7 When the sun is down
  13 her father’s bread
  21 it shall be perfect
  27 with its mother
questions: |
  100 | 27 | With whom must a newborn calf, lamb or goat stay for its first seven days? | Its mother | The priest | The shepherd | The children
  200 | 19-20 | What kind of animal did God ask for as a burnt offering? | One without defect | One without horns | One with black wool | One with a long tail
  300 | 7 | When could an unclean priest who had bathed eat the holy food again? | When the sun was down | When the rooster crowed | When the trumpet blew | When the moon was full
  400 | 10 | Which of these was not allowed to eat a priest’s holy food? | His hired servant | His own son | Someone born in his house | His unmarried daughter
  500 | 14 | What did a man add when he paid back holy food that he had eaten by mistake? | A fifth of its value | A tenth of its value | Half of its value | Twice its value
puzzleWords: |
  33 Egypt | God brought Israel out of it, to be their God
