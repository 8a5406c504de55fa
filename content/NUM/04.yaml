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
    alt: Aaron and his son spread a big blue cloth over the golden ark, with the lamp stand waiting its turn.
  - from: 16
    title: Gershon carries the curtains
    alt: Two Levites carry a long roll of purple and scarlet curtain on their shoulders.
  - from: 29
    title: Merari carries the boards
    alt: Strong Levites carry long golden boards across the sand, with pegs and coiled ropes on the ground.
  - from: 34
    title: Ready to serve
    event: true
    alt: Moses and Aaron, with a scroll, count a row of grown Levites, each standing by his own wrapped bundle.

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
