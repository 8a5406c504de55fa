title: A lamp that burns all night
story: Plans for God’s tent
intro: God’s tent will need a yard around it, an altar in front of it, and a light inside.
talk: A lamp burned before God all night while everyone slept. Why do we light lamps and candles when we pray?

speeches: |
  1 You shall make | god | instructing

scenes:
  - from: 1
    title: The bronze altar
    alt: In the cloud, Moses is shown a square bronze altar with four horns and carrying poles, with its pot and shovel.
    picture: |
      heavens morning
      mountain-vision right-ledge
      bronze-altar 45 size:1.2 y:72 focus
      pot 30 color:bronze y:88
      shovel 54 rotate:80 color:bronze y:92
      moses 88 left thinking size:0.62 y:91
  - from: 9
    title: A fence of white linen
    alt: Moses looks down through the cloud at a long fence of white linen, with a colorful gate, around God’s tent.
    picture: |
      desert noon
      court-from-above
      mountain-vision
      moses 12 pointing happy size:0.62 y:91 focus
  - from: 20
    title: Oil for the light
    alt: At night under an olive tree, a girl brings a jar of oil to Aaron for a brightly burning lamp.
    picture: |
      camp night starry
      olive-tree 16
      girl 26 offering happy holding:oil size:1.15
      glow 54
      stool 54
      lamp on:stool size:2.4 focus
      aaron 84 left vestments welcoming
      olives 10

echoes: |
  2 its four corners
  16 the gate of the court
  20 pure olive oil

questions: |
  100 | 1 | What shape did God say the big altar should be? | Square | Round | Oval | Star-shaped
  200 | 20 | What were the people to bring to keep the tabernacle’s lamp burning? | Olive oil | Beeswax | Dry straw | Pine cones
  300 | 2 | What was to be on each of the four top corners of the big altar? | Horns | Bells | Lamps | Wings
  400 | 19 | Which metal did God choose for the tabernacle’s tent pins? | Bronze | Gold | Silver | Iron
  500 | 18 | How many cubits long was the tabernacle’s court to be? | One hundred | Seventy | Three hundred | Forty

puzzleWords: |
  21 Aaron | He and his sons kept the lamp burning until morning
