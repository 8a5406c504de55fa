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
  - from: 4
    title: Oven, griddle and pan
    alt: A mother and her children bake flat cakes at a clay oven and a griddle outside their tent.
  - from: 11
    title: Do not forget the salt
    alt: A girl brings a big dish of salt for the fresh grain, while the honey pot stays behind.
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
