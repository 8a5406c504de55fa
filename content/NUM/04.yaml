title: Packing up the holy things
story: The camp at Sinai
intro: The tabernacle is a tent, made to travel. But how do you pack the holiest things in the world?
talk: The holy things were wrapped and carried with great care. What holy things do we have at home, and how do we handle them?

speeches: |
  2 Take a census | god | carefully
  18 Don’t cut off | god | warning
  22 Take a census | god

scenes:
  - from: 1
    title: Wrapped in blue
    alt: Aaron and his son spread a big blue cloth over the golden ark.
    picture: |
      holy-place
      draped-ark 50 size:1.05 focus
      aaron 13 vestments offering
      eleazar 87 left offering
  - from: 16
    title: Gershon carries the curtains
    alt: Two Levites carry a long roll of purple and scarlet curtain on their shoulders.
    picture: |
      desert morning
      levite-bearers 50 curtains focus
  - from: 29
    title: Merari carries the boards
    alt: Strong Levites carry long golden boards across the sand, with pegs and coiled ropes on the ground.
    picture: |
      mountain-foot noon
      levite-bearers 50 boards left y:89 focus
      rope 50 y:96 size:1.3 color:brown
      tent-peg 34 y:99 size:0.9
      tent-peg 66 y:99 size:0.9
  - from: 34
    title: Ready to serve
    event: true
    alt: Moses, with a scroll, counts a row of grown Levites, each standing by his own wrapped bundle.
    picture: |
      mountain-foot sunset
      moses 11 holding:scroll
      levite 42 left happy size:0.85 focus
      levite 66 left waving size:0.85
      levite 90 left happy size:0.85
      bundle 33 color:blue size:1.2 y:97
      bundle 57 color:scarlet size:1.2 y:97
      bundle 81 color:purple size:1.2 y:97

echoes: |
  6 spread a blue cloth
  7 the dishes, the spoons
  25 carry the curtains

questions: |
  100 | 6 | What color cloth was spread on top of the ark for a journey? | Blue | Green | Black | Yellow
  200 | 5 | Who covered up the ark when the camp moved? | Aaron and his sons | Joshua and Caleb | Miriam and the women | The twelve princes
  300 | 25 | What did the family of Gershon carry? | The curtains | The ark | The boards | The altar
  400 | 3 | Between what ages were the sons of Kohath counted for carrying the holy things? | Thirty and fifty | Twenty and forty | Eighteen and sixty | Forty and seventy
  500 | 13 | What color cloth covered the altar once its ashes were taken away? | Purple | Scarlet | White | Gold

puzzleWords: |
  22 Gershon | His family carried the curtains
  16 Eleazar | The priest in charge of the oil and incense
