title: A shepherd blesses a king
story: Jacob’s family in Egypt
intro: Jacob’s whole family has reached Egypt with their flocks. Now they must ask Pharaoh for a place to live, and the famine is not over yet.
talk: "Pharaoh had palaces and gold, but old Jacob still had something to give him: a blessing. What can you give that costs no money?"

speeches: |
  1 My father | joseph | with respect
  3 What is | pharaoh-of-joseph | like a king
  3 Your servants | sons-of-jacob | politely
  4 We have come | sons-of-jacob | asking humbly
  5 Your father | pharaoh-of-joseph | generously
  8 How old | pharaoh-of-joseph | curious
  9 The years | jacob | old and slow
  15 Give us | egyptians-in-famine | begging
  16 Give me | joseph
  18 We will not | egyptians-in-famine | weak with hunger
  23 Behold, I | joseph | to the crowd
  25 You have saved | egyptians-in-famine | thankful
  29 If now | jacob | earnestly
  30 I will do | joseph | tenderly
  31 Swear to | jacob

scenes:
  - from: 1
    title: Jacob meets Pharaoh
    event: true
    alt: Old Jacob lifts his hands to bless Pharaoh on his throne while Joseph looks on.
  - from: 13
    title: Animals for bread
    event: true
    alt: Hungry Egyptians bring a horse, a cow and a donkey to Joseph in exchange for baskets of bread.
  - from: 20
    title: Here is seed
    event: true
    alt: Joseph hands out seed to farmers beside five sheaves, four for them and one set apart with a crown for Pharaoh.
  - from: 27
    title: Joseph’s promise
    event: true
    alt: Joseph kneels and makes a promise by the bed of his old father, who is thinking of the family’s cave in Canaan.

echoes: |
  8 How old are you
  15 Give us bread
  23 here is seed for you

questions: |
  100 | 8 | What did Pharaoh ask Jacob when they met? | How old are you? | Are you hungry? | Where is your coat? | What did you dream?
  200 | 7 | What did Jacob do for Pharaoh when Joseph brought him in? | He blessed him | He sang to him | He cooked for him | He paid him
  300 | 16-17 | When their money was gone, what did the Egyptians first trade to Joseph for bread? | Their livestock | Their boats | Their jewels | Their clothes
  400 | 24 | What part of each harvest did Joseph say must go to Pharaoh? | A fifth | A tenth | A half | A third
  500 | 28 | How many years did Jacob live in Egypt? | Seventeen | Seven | Twenty | Thirty

quotations: |
  9 The years of my pilgrimage are one hundred thirty years

puzzleWords: |
  11 Rameses | The best of the land, given to Joseph’s family
