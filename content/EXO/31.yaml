title: God chooses his artists
story: Priests for God’s tent
intro: Moses has all the plans for the tabernacle. But who could ever make such beautiful things?
talk: God’s Spirit made Bezalel good at making things. What are you good at, and how could you use it for God?

speeches: |
  2 Behold, I have | god | gladly
  13 Speak also | god | solemnly

scenes:
  - from: 1
    title: Bezalel and Oholiab
    alt: Light shines down on Bezalel with his hammer and Oholiab with his colored cloth at a workbench.
    picture: |
      camp morning
      light-beam 22
      light-beam 78
      bezalel 22 looking-up joyful holding:hammer focus
      oholiab 79 left offering joyful holding:cloth
      table 50
      gold-bars 44 on:table
      jewels 57 on:table
  - from: 12
    title: A day of rest, and two tablets
    event: true
    alt: On the starry mountaintop Moses kneels to receive two stone tablets out of a bright cloud.
    picture: |
      desert night starry
      sinai-heights
      glory-cloud 66 y:18
      numbered-tablets 60 flying y:48 size:0.8 focus
      moses 28 kneeling amazed

echoes: |
  2 called by name
  4 to work in gold
  17 he rested

questions: |
  100 | 18 | What were the two tablets that God gave Moses made of? | Stone | Wood | Paper | Glass
  200 | 15 | What did God tell Israel the seventh day was for? | Rest | Hunting | Building | Trading
  300 | 18 | What were the first two tablets written with? | God’s finger | Moses’ rod | An iron pen | A burning coal
  400 | 2 | Whom did God call by name to be the tabernacle’s chief craftsman? | Bezalel | Ithamar | Nahshon | Eleazar
  500 | 6 | From which tribe was the craftsman Oholiab? | Dan | Judah | Levi | Asher

puzzleWords: |
  2 Bezalel | The artist whom God filled with his Spirit
