title: A dark night in Gibeah
story: No king in Israel
intro: This is one of the saddest stories in the Bible. It shows how cruel people can become when they forget God. It begins with a journey to Bethlehem.
talk: Only one old man noticed the travelers who had nowhere to stay. Who might need us to notice them and keep them safe?

speeches: |
  5 Strengthen your | father-in-law-of-the-levite | warmly
  6 Please be | father-in-law-of-the-levite | coaxing
  8 Please strengthen | father-in-law-of-the-levite | coaxing again
  9 Behold, now | father-in-law-of-the-levite | concerned
  11 Please come | servant-of-the-levite | tired
  12 We won’t | levite-of-ephraim | firmly
  13 Come and | levite-of-ephraim
  17 Where are | old-man-of-gibeah | kindly
  18 We are | levite-of-ephraim | wearily
  20 Peace be | old-man-of-gibeah | welcoming
  22 Bring out | men-of-gibeah
  23 No, my | old-man-of-gibeah | frightened
  28 Get up | levite-of-ephraim
  30 Such a | israelites | horrified

scenes:
  - from: 1
    title: Stay one more night
    alt: In Bethlehem a cheerful father urges his daughter and her husband to stay for one more meal.
    picture: |
      house-interior afternoon
      elder 15 speaking happy
      table 45 focus
      bread 39 on:table
      jug 53 on:table
      levites-wife 70 left calm
      levite-of-ephraim 89 left
  - from: 10
    title: The sun goes down
    alt: Three travelers and two donkeys pass the walls of Jebus as the sun sets.
    picture: |
      road sunset wide
      city 62 back size:1.2
      donkey 17 loaded walking
      young-attendant 38 walking tired size:1.1
      donkey 62 saddled walking focus
      levites-wife on:donkey riding
      levite-of-ephraim 85 pointing size:1.1
  - from: 16
    title: One open door
    alt: An old man with a lantern welcomes the travelers who are sitting in the street with their donkey.
    picture: |
      street night
      elder 18 speaking happy holding:lantern color:brown focus
      donkey 78 middle left loaded
      levite-of-ephraim 54 left sitting tired
      levites-wife 82 left sitting tired
  - from: 22
    title: Israel grieves
    alt: One small lamp and some flowers lie by a closed door in the gray rain of dawn.
    picture: |
      street dawn rain
      doorway 50 closed size:1.05
      lamp 38 size:1.5 y:96 focus
      flowers 62 size:1.3 y:96

notes: |
  1-2 | sexual | A Levite’s wife leaves him and goes home to her father in Bethlehem.
  22-28 | sexual | Wicked men of Gibeah hurt the woman terribly, no one protects her, and she dies.
  29 | violent | The Levite sends the dreadful news to all twelve tribes.

echoes: |
  5 a morsel of bread
  20 Peace be to you

questions: |
  100 | 10 | Which animals did the Levite take on his journey home from Bethlehem? | Donkeys | Camels | Horses | Oxen
  200 | 20 | Who welcomed the travelers who were sitting in the street of Gibeah? | An old man | A young priest | A rich widow | A shepherd boy
  300 | 9 | What did the father in Bethlehem keep asking the Levite to do? | Stay all night | Sell his field | Hurry home | Tend his sheep
  400 | 10 | By what other name is the city of Jebus known? | Jerusalem | Jericho | Bethel | Hebron
  500 | 14 | To which tribe did Gibeah belong? | Benjamin | Ephraim | Judah | Manasseh

quotations: |
  20 Just let me supply ... in the street

puzzleWords: |
  10 Jebus | An old name for Jerusalem
