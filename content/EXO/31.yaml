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
  - from: 12
    title: A day of rest, and two tablets
    event: true
    alt: On the starry mountaintop Moses kneels to receive two stone tablets out of a bright cloud.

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
