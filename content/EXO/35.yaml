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
  - from: 20
    title: Brooches, rings and thread
    event: true
    alt: Women spin blue, purple and scarlet thread into big balls, while a girl brings gold rings and a goat looks on.
  - from: 30
    title: Two teachers
    event: true
    alt: Bezalel and Oholiab show young helpers how to cut sparkling jewels at a low table.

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
