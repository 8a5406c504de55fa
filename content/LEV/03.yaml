title: The offering of peace
story: Gifts for the altar
intro: The third kind of gift is the peace offering, a sign of friendship with God. In those days the fat was counted the very best part.
talk: In a peace offering, the best part was kept for God. When have you saved the best part of something for someone you love?
speeches: |
  1-5 If his offering ... | god | peacefully
  6-11 If his offering ... | god | gently
  12-17 If his offering ... | god | firmly
scenes:
  - from: 1
    title: From the herd
    alt: A glad family leads a cow and a bull toward the altar, under a dove of peace.
    picture: |
      pasture morning
      bronze-altar 88 back
      smoke on:bronze-altar size:1.5
      bull 26 middle walking y:72
      cow 42 walking y:97 focus
      man 74 walking joyful
      girl 10 dancing y:98
      dove 48 y:22 size:1.5
      olive-sprig 61 flying y:23
  - from: 6
    title: A woolly lamb
    alt: At dawn, a boy and his father choose a woolly lamb from their flock.
    picture: |
      pasture dawn close
      lamb 51 size:1.3 focus
      boy 22 reaching joyful
      shepherd 82 left kneeling happy holding:crook
      sheep 48 back count:4 grazing
  - from: 12
    title: The best part is the LORD’s
    alt: An old man kneels beside his white goat as the altar fire glows at sunset.
    picture: |
      tabernacle-court sunset
      bronze-altar 78 middle
      smoke on:bronze-altar
      elder 20 kneeling peaceful
      goat 52 left size:1.25 color:white focus
echoes: |
  1 peace offerings
  7 a lamb
  16 a pleasant aroma
questions: |
  100 | 7 | Which woolly animal could be brought as a peace offering? | A lamb | A camel | A rabbit | A bear
  200 | 2 | Where did a person bring a peace offering from the herd? | To the Tent of Meeting | To the top of Sinai | To the edge of the camp | To the tent of Moses
  300 | 16 | In the law of the peace offering, which part is said to be all the LORD’s? | The fat | The wool | The horns | The hide
  400 | 2 | What did the priests sprinkle around on the altar at a peace offering? | Blood | Water | Wine | Salt
  500 | 5 | On top of which other offering did a peace offering go on the altar? | The burnt offering | The sin offering | The trespass offering | The drink offering
puzzleWords: |
  2 Aaron | Father of the priests at the altar
