title: Flour, oil and a pinch of salt
story: Gifts for the altar
intro: Not every gift for God comes from the flock. Some come straight from the kitchen, and God gives Moses the recipes.
talk: People baked their best bread as a gift for God. What could you make with your own hands to tell God thank you?
speeches: |
  1-3 When anyone offers ... | god | warmly
  4-10 When you offer ... | god | step by step
  11-16 No meal offering ... | god | carefully
scenes:
  - from: 1
    title: A handful of fine flour
    alt: A woman pours golden oil onto a great bowl of white flour while a priest waits by the altar.
    picture: |
      camp noon close
      bronze-altar 58 back
      woman 20 pouring happy holding:oil
      flour 47 size:2.3 focus
      oil-stream 42 y:66 size:0.7
      priest 83 left offering happy holding:incense
  - from: 4
    title: Oven, griddle and pan
    alt: A mother and her daughter bake flat cakes at a clay oven and a griddle outside their tent.
    picture: |
      camp morning
      tent 30 back
      oven 50 size:1.6 focus
      woman 16 offering happy holding:flatbread
      girl 85 left offering joyful holding:cakes
      pan 70 y:97 size:1.4
      flatbread on:pan size:0.8
      dough 30 y:98
      smoke 50 middle
  - from: 11
    title: Do not forget the salt
    alt: A woman sprinkles salt over flat bread and fresh grain, while the honey pot stays off the table.
    picture: |
      tent-interior dusk close
      woman 18 reaching happy
      table 58 size:1.05 y:99
      flatbread 43 on:table size:1.2
      salt 62 on:table size:1.5 focus
      wheat 77 on:table
      falling-salt 40 y:54 size:1.1
      honey 92 y:98
echoes: |
  1 pour oil on it
  4 baked in the oven
  13 season with salt
questions: |
  100 | 1 | What was poured on the fine flour of a meal offering? | Oil | Milk | Water | Vinegar
  200 | 13 | What did God say that every meal offering must be seasoned with? | Salt | Pepper | Garlic | Mint
  300 | 11 | Which sweet thing was never to be burned on the altar? | Honey | Dates | Figs | Raisins
  400 | 3 | Who received what was left of a meal offering? | Aaron and his sons | Moses and Joshua | The seventy elders | The giver’s family
  500 | 14 | How was the fresh grain prepared for a meal offering of first fruits? | Parched and crushed | Boiled and drained | Soaked and sprouted | Washed and dried
puzzleWords: |
  2 Aaron | His sons received the gifts of flour and oil
