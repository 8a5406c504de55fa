title: The bird flies free
story: Clean and unclean
intro: Someone who has lived alone outside the camp is well again! God gives a way to welcome him home, and even a way to mend a sick house.
talk: The healed man watched a bird fly away free. What is the first thing you want to do when you get well after being sick?
speeches: |
  2-9 This shall be ... | god | gladly
  10-20 On the eighth day ... | god | solemnly
  21-31 If he is poor ... | god | kindly
  34-47 When you have come ... | god | carefully
  48-53 If the priest shall ... | god | reassuring
scenes:
  - from: 1
    title: Into the open field
    alt: A priest lets a bird fly free over a field as a healed man lifts his arms for joy.
    picture: |
      pasture dawn
      dove 56 y:24 size:2.2 focus
      priest 22 raising happy holding:hyssop
      healed-man 78 left praising joyful
      bowl 44
      scarlet-cord 57
      light 56 burst
      wildflowers 50 middle
  - from: 10
    title: Ear, thumb and big toe
    alt: A priest brings oil to a kneeling, clean-shaven man, beneath pictures of an ear, a thumb and a big toe marked with golden drops.
    picture: |
      tabernacle-court morning
      ear-thumb-toe 50 y:24 color:yellow focus
      priest 16 offering happy holding:oil y:96
      healed-man 46 left kneeling joyful y:96
      lamb 70 left y:98
      lamb 89 left y:97
      lamb 80 middle left
  - from: 21
    title: What he can afford
    alt: A poor man with a shaved head comes to the Tent with one lamb, two doves and a little jug of oil.
    picture: |
      tabernacle-court sunset
      healed-man 26 offering happy holding:oil color:brown focus
      lamb 52
      dove 70 perched
      dove 85 perched left
      priest 80 middle left welcoming happy
  - from: 33
    title: Something is wrong with my house
    alt: A family carries its things outside while a priest looks at green and red streaks on the wall.
    picture: |
      hills afternoon cloudy
      house 52 middle mildew size:1.1 focus
      priest 88 left pointing stern
      man 14 left carrying worried holding:sack
      girl 34 left balancing holding:jar
      stool 62 y:98
  - from: 48
    title: A clean house again
    alt: A family dances before its freshly plastered house as a bird flies over the roof.
    picture: |
      hills morning
      house 50 middle clean color:white
      dove 66 y:16 size:1.6
      man 16 dancing
      woman 84 left dancing holding:tambourine
      girl 60 dancing focus
      sparkles 45 y:45
echoes: |
  7 let the living bird go
  14 the big toe
  22 two young pigeons
  42 plaster the house
  53 it shall be clean
questions: |
  100 | 7 | What was set free in the open field when a person was healed of leprosy? | A bird | A lamb | A rabbit | A donkey
  200 | 9 | What did a person healed of leprosy do with all his hair? | Shaved it off | Braided it | Dyed it red | Let it grow long
  300 | 36 | What must a family do before the priest goes in to inspect their home for mildew? | Empty the house | Paint the door | Light a lamp | Wash the floor
  400 | 40 | If mildew had spread in a house after seven days, what was taken out and thrown away? | The stones | The doors | The beds | The lamps
  500 | 4 | Which wood was used, with scarlet and hyssop, to cleanse a healed leper? | Cedar | Acacia | Olive | Oak
puzzleWords: |
  34 Canaan | The land where Israel would live in houses
