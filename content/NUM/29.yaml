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
    picture: |
      hills dusk
      moon 50 crescent y:18
      priest 15 blowing holding:shofar size:1.1 focus
      priest 85 left blowing holding:shofar size:1.1
      girl 40 praising
      boy 60 left dancing
  - from: 7
    title: A quiet day to be sorry
    alt: A family kneels to pray beside a table with only an empty bowl on it.
    picture: |
      house-interior dusk close
      table 62 middle
      bowl on:table size:1.4
      man 18 praying sad
      girl 42 praying focus
      woman 86 left praying sad
  - from: 12
    title: Seven days of feasting
    alt: A long line of young bulls walks toward the altar past leafy shelters hung with fruit.
    picture: |
      pasture noon wide
      booth 18 middle y:72
      booth 56 middle y:72
      bronze-altar 87 middle y:74
      bull 42 middle count:8 walking spread:70 size:0.7 y:84
      bull 50 count:5 walking spread:74 size:0.75 y:97 focus
  - from: 29
    title: The eighth day
    alt: A great crowd stands quietly around the glowing altar at dusk, with just one bull and one ram.
    picture: |
      tabernacle-court dusk wide
      crowd 20 middle families twelve peaceful
      crowd 80 middle families twelve left peaceful
      glow 50 middle
      bronze-altar 50 middle size:1.2 focus
      bull 30 y:98
      ram 68 left y:98 size:1.2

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
