title: Give it back before sunset
story: Laws for a free people
intro: God goes on teaching Israel how to be good neighbors. What if something is stolen, or borrowed and broken?
talk: God cares whether a poor person is warm at night. Who might be cold or lonely near us, and what could we do?

speeches: |
  1 If a man | god | firmly

scenes:
  - from: 1
    title: Four sheep for one
    alt: An ashamed man brings four sheep to the neighbor whose one sheep he stole.
    picture: |
      pasture morning
      repentant-man 11 speaking sad
      four-sheep 50 size:0.9 focus
      shepherd 90 left amazed holding:crook
  - from: 6
    title: Making it right
    alt: Two neighbors run with water toward a fire that is spreading to the sheaves of grain.
    picture: |
      field afternoon wind
      smoke 78 middle
      sheaf 88 size:1.3
      thornbush 70 middle
      fire 72 size:1.8 focus
      man 38 running afraid holding:bucket
      woman 14 running worried holding:jar
  - from: 21
    title: A cloak for the night
    alt: As the sun sets, a man hands a warm cloak back to his poor neighbor, who kneels on a thin sleeping mat.
    picture: |
      street sunset close
      sun 60 y:24
      man 18 offering happy
      mat 74
      cloak 45 flying y:67 size:0.95 focus
      poor-man 76 left kneeling joyful

notes: |
  16-17 | sexual | A man must take responsibility for a young woman he has treated as his wife.
  19 | sexual | God forbids a shameful misuse of the body.
  24 | violent | God warns that he will severely punish those who harm widows and orphans.

echoes: |
  1 four sheep for a sheep
  10 a donkey, an ox
  26 before the sun goes down

questions: |
  100 | 27 | What does God say he will do when a poor man with no cloak cries to him? | Hear him | Scold him | Send him off | Forget him
  200 | 26 | In God’s law, by when must you give back your neighbor’s garment? | Before the sun goes down | Before the next harvest | After seven days | At the new year
  300 | 22 | Along with fatherless children, whom does God say never to take advantage of? | Any widow | Any soldier | Any merchant | Any prince
  400 | 25 | What must an Israelite not do when lending money to the poor? | Charge interest | Count the coins | Tell a neighbor | Write it down
  500 | 1 | How many oxen must a thief pay for one that he stole and sold? | Five | Two | Four | Seven

puzzleWords: |
  21 Egypt | Where the Israelites had been strangers themselves
