title: Sweet incense and holy oil
story: Priests for God’s tent
intro: God’s tent will be beautiful to look at. Now Moses learns that it will smell beautiful too.
talk: Sweet incense rose to God every morning and evening. When you see incense rise at church, what prayer would you send up with it?

speeches: |
  1 You shall make | god | instructing
  12 When you take | god
  18 You shall also | god | seriously
  23 Also take | god | slowly
  34 Take to yourself | god

scenes:
  - from: 1
    title: The altar of incense
    alt: In the cloud, Moses is shown sweet smoke rising from a small golden altar as Aaron prays before the veil.
    picture: |
      holy-place
      mountain-vision
      incense-altar 46 size:1.35 y:88 focus
      smoke on:incense-altar color:white size:0.6
      aaron 73 left vestments praising peaceful size:0.9 y:84
      moses 12 praying peaceful size:0.62 y:91
  - from: 11
    title: The same for rich and poor
    alt: A rich man and a poor man each hold out one silver coin of the same size over a bowl.
    picture: |
      camp noon close
      merchant 22 offering happy
      poor-man 78 left offering happy
      half-shekel 39 flying y:53 size:0.55
      half-shekel 61 flying y:53 size:0.55
      stool 50
      bowl on:stool size:1.6 color:silver focus
      coins on:bowl size:0.9
  - from: 17
    title: Clean hands and feet
    alt: Two priests wash at a big bronze basin of splashing water.
    picture: |
      tabernacle-court morning
      basin 50 size:1.6 focus
      aaron 17 vestments offering happy
      eleazar 84 left pouring happy holding:pitcher
  - from: 22
    title: The perfumer’s art
    alt: A perfumer works among cinnamon sticks, bowls of colored spices and a great flask of olive oil.
    picture: |
      tent-interior
      bezalel 14 offering happy holding:mortar
      table 62 size:1.7 focus
      cinnamon 44 on:table
      spices 62 on:table size:0.9
      oil 81 on:table size:1.6

echoes: |
  7 sweet spices
  19 their hands and their feet
  23 fragrant cinnamon

questions: |
  100 | 19 | What were the priests to wash at the bronze basin? | Their hands and feet | Their cups and plates | Their hair and beards | Their sheep and goats
  200 | 7 | What was Aaron to burn on the small golden altar every morning? | Incense | Straw | Bread | Wool
  300 | 15 | How much was each man of Israel, rich or poor, to give when he was counted? | Half a shekel | Half a talent | Ten shekels | One gold ring
  400 | 23 | Which of these spices went into the holy anointing oil? | Cinnamon | Ginger | Saffron | Cumin
  500 | 35 | What was the holy incense to be seasoned with? | Salt | Honey | Mint | Wine

puzzleWords: |
  7 Aaron | He burned sweet spices every morning
