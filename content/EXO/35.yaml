title: Everyone brings a gift
story: Building the tabernacle
intro: God has forgiven his people. At last Moses can tell them about the beautiful tent they are going to build.
talk: Some people gave gold, some gave wood, and some spun thread. What can each of us bring or do for our church?

speeches: |
  1 These are the | moses | seriously
  4 This is the | moses | inviting
  30 Behold | moses | gladly

scenes:
  - from: 1
    title: Who has a willing heart?
    event: true
    alt: Moses shows the people a big drawing of God’s tent, with empty baskets waiting at his feet.
    picture: |
      camp morning
      tabernacle-plan 52 size:1.1 focus
      moses 12 pointing happy
      basket 38 empty
      basket 58 empty
      girl 78 left pointing-up amazed
      man 92 left happy
  - from: 20
    title: Brooches, rings and thread
    event: true
    alt: Women spin blue, purple and scarlet thread into big balls, while a girl brings gold rings and a goat looks on.
    picture: |
      camp afternoon
      goat 56 middle left
      woman 16 sitting happy holding:spindle size:1.15 focus
      woman 86 left happy holding:spindle
      girl 68 left offering happy holding:bracelets
      yarn 30 size:1.2 y:98
      yarn 44 size:1.3
      yarn 56 size:1.2 y:99
  - from: 30
    title: Two teachers
    event: true
    alt: Bezalel and Oholiab show young helpers how to cut sparkling jewels at a low table.
    picture: |
      tent-interior
      bezalel 13 speaking happy holding:chisel
      boy 40 middle amazed size:1.3
      girl 60 middle left happy size:1.3
      table 50 y:96 size:1.15 focus
      jewels on:table size:1.6
      oholiab 87 left pointing happy

echoes: |
  5 a willing heart
  25 spun with their hands
  32 in gold, in silver

questions: |
  100 | 26 | Which animals’ hair did the women spin for the tabernacle? | Goats’ | Lions’ | Horses’ | Rabbits’
  200 | 5 | What kind of heart did Moses ask the givers for the tabernacle to have? | Willing | Proud | Fearful | Heavy
  300 | 3 | Before the tabernacle was built, what did Moses say not to do at home on the Sabbath? | Kindle a fire | Sing a song | Eat a meal | Greet a guest
  400 | 27 | Who brought the onyx stones for the ephod and the breastplate? | The rulers | The shepherds | The children | The Egyptians
  500 | 34 | Besides making things, what did God put in Bezalel’s heart to do? | Teach | Sing | Judge | Prophesy

puzzleWords: |
  34 Oholiab | The craftsman who worked beside Bezalel
  30 Judah | Bezalel’s tribe
