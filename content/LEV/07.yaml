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
    alt: Three priests each hold up a basket of bread, one as full as another.
    picture: |
      camp morning
      priest 17 balancing happy holding:basket+bread size:1.1
      priest 50 balancing joyful holding:basket+bread size:1.1 focus
      priest 83 left balancing happy holding:basket+bread size:1.1
      oven 34 middle size:0.9
  - from: 11
    title: Cakes for thanksgiving
    alt: A happy family gives thanks around a table heaped with cakes, loaves and meat at sunset.
    picture: |
      camp afternoon
      man 13 praising joyful
      woman 88 left offering happy holding:basket+bread
      boy 40 praising y:86 size:1.2
      girl 60 left praising y:86 size:1.2
      table 50 size:1.15 y:98 focus
      cakes 38 on:table size:1.3
      meat 51 on:table
      bread 63 on:table
  - from: 22
    title: With his own hands
    alt: A man carries his gift to Aaron with his own hands, beside the altar at the foot of Mount Sinai.
    picture: |
      mountain-foot noon close
      bronze-altar 52 back size:1.3 y:88
      man 22 offering joyful holding:meat focus
      aaron 82 vestments left offering happy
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
