title: A month full of feasts
story: Feasts and promises
intro: God’s calendar has reached the seventh month, the busiest of all. Listen for the number of bulls, and see if you can count down.
talk: Israel had a day for being sorry and a whole week for celebrating. Which feast of the Church do you love most, and how do we get ready for it?

speeches: |
  1 In the seventh | god | announcing

scenes:
  - from: 1
    title: A day for blowing trumpets
    alt: Priests blow curly rams’ horns on a hill under a thin moon while children cheer.
  - from: 7
    title: A quiet day to be sorry
    alt: A family kneels with bowed heads beside an empty table, their tools laid down.
  - from: 12
    title: Seven days of feasting
    alt: A long line of young bulls walks toward the altar past leafy shelters hung with fruit.
  - from: 29
    title: The eighth day
    alt: A great crowd stands quietly around the glowing altar at dusk, with just one bull and one ram.

echoes: |
  1 blowing of trumpets
  12 keep a feast
  26 nine bulls
  32 seven bulls, two rams

questions: |
  100 | 1 | What did Israel blow on the first day of the seventh month? | Trumpets | Bubbles | Whistles | Flutes
  200 | 7 | What were the people not to do on the tenth day of the seventh month? | Any kind of work | Any kind of praying | Any kind of resting | Any kind of talking
  300 | 35 | What was held on the eighth day of the great feast in the seventh month? | A solemn assembly | A footrace | A market | A census
  400 | 12 | On which day of the seventh month did the seven-day feast begin? | The fifteenth | The third | The twentieth | The twelfth
  500 | 13 | How many young bulls were offered on the first day of the seventh month’s week-long feast? | Thirteen | Seven | Ten | Fourteen

puzzleWords: |
  40 Moses | He told Israel about all God’s feasts
