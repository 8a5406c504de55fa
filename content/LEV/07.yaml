title: A thank-you feast
story: Making things right
intro: God finishes his teaching about offerings. One of them is simply for saying thank you, and it ends with a meal.
talk: If our family held a thank-you feast for God tonight, what would you thank him for, and whom would you invite?
speeches: |
  1-10 This is the law ... | god | steadily
  11-21 This is the law ... | god | gladly
  23 Speak to the children | god | firmly
  29 Speak to the children | god | generously
scenes:
  - from: 1
    title: A fair share for each priest
    alt: Three priests each hold a basket of bread, one as full as another, beside the oven.
    picture: |
      tabernacle-court morning
      priest 14 offering happy holding:basket+bread
      priest 44 offering joyful holding:basket+bread focus
      priest 86 left offering happy holding:basket+bread
      oven 63 y:99 size:0.9
  - from: 11
    title: Cakes for thanksgiving
    alt: A happy family gives thanks around a table heaped with cakes, loaves and meat at sunset.
    picture: |
      camp sunset
      table 50 size:1.3 focus
      cakes 38 on:table size:1.2
      meat 52 on:table
      bread 63 on:table
      man 15 praising joyful
      woman 87 left offering happy holding:basket+bread
      boy 38 middle y:72 praising
      girl 60 middle y:72 left dancing
  - from: 22
    title: With his own hands
    alt: A man lifts his gift high with his own hands and waves it before the altar, with Mount Sinai behind.
    picture: |
      mountain-foot noon
      man 32 raising joyful holding:meat size:1.1 focus
      bronze-altar 64 middle
      aaron 87 vestments left happy
      boy 9 looking-up happy
echoes: |
  9 baked in the oven
  12 for a thanksgiving
  30 With his own hands
questions: |
  100 | 12 | What was brought along with a sacrifice of thanksgiving? | Cakes | Flowers | Candles | Seashells
  200 | 38 | On which mountain did the LORD give Moses the laws of the offerings? | Sinai | Ararat | Nebo | Carmel
  300 | 15 | When was the meat of a thanksgiving offering to be eaten? | That same day | The next morning | On the third day | On the Sabbath
  400 | 8 | Which part of a burnt offering did the priest keep for himself? | The skin | The horns | The fat | The head
  500 | 32 | Which part of a peace offering went to the priest as a heave offering? | The right thigh | The left shoulder | The fat tail | The two kidneys
puzzleWords: |
  38 Sinai | The mountain where the laws of the offerings were given
