title: Two new tablets
story: Remember and love
intro: The first tablets lay in pieces at the foot of the mountain. Moses tells how God gave his people a second chance.
talk: God says to love the foreigner, because Israel knew how it felt to be one. When were you the new person, and what helped?
speeches: |
  1-5 At that time ... | moses | gratefully
  10-11 I stayed on ... | moses | relieved
  12-22 Now, Israel ... | moses | from the heart
scenes:
  - from: 1
    title: Into the ark
    alt: Moses carries two new tablets to a wooden ark, with his hammer and stone chips nearby.
    picture: |
      mountain-foot morning close
      moses 22 offering joyful holding:tablets focus
      acacia-ark 72
      hammer 44 y:98 size:0.8 rotate:60
      stone 10 y:99
      light 60
  - from: 6
    title: Levi carries the ark
    alt: Levites carry the golden ark on its poles through a land of brooks.
    picture: |
      river afternoon
      levite 20 walking happy
      levite 80 walking happy
      ark-of-covenant 50 y:74 size:1.4 focus
  - from: 12
    title: Love the foreigner
    alt: A family gives bread and a warm coat to a stranger and his child.
    picture: |
      street sunset
      stranger 70 left offering joyful focus
      boy 89 left joyful
      man 30 offering happy
      cloak 50 flying y:72 size:0.9
      girl 10 offering happy holding:bread
notes: |
  16 | bodily | Moses tells the people to open their hearts to God and stop being stubborn.
echoes: |
  4 the ten commandments
  7 brooks of water
  19 love the foreigner
questions: |
  100 | 1 | How many new stone tablets did God tell Moses to cut? | Two | Five | Ten | Twelve
  200 | 5 | Where did Moses put the new tablets when he came down the mountain? | In the ark | In a cave | Under the altar | In his tent
  300 | 8 | Which tribe did the LORD set apart to stand before him and bless in his name? | Levi | Judah | Benjamin | Dan
  400 | 18 | What did Moses say that God gives the foreigner, because he loves him? | Food and clothing | Silver and gold | Flocks and herds | Fields and vineyards
  500 | 22 | With how many persons did Moses say that Israel’s fathers went down into Egypt? | Seventy | Twelve | Forty | Three hundred
puzzleWords: |
  8 Levi | The tribe chosen to carry the ark
  6 Eleazar | He became priest in Aaron’s place
