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
    picture: |
      palace
      joseph 12 vizier happy
      jacob 38 old blessing peaceful focus
      sparkles 60 y:48 size:0.7
      throne 80 left
      pharaoh-of-joseph on:throne seated peaceful
  - from: 13
    title: Animals for bread
    event: true
    alt: A hungry Egyptian brings his horse and his thin cow to Joseph in exchange for bread.
    picture: |
      egypt drought
      horse 16 middle bare
      cow 20 thin size:0.7 y:99
      egyptian-man 48 offering sad
      basket 66 bread size:1.3 y:98
      joseph 82 left vizier offering holding:bread focus
  - from: 20
    title: Here is seed
    event: true
    alt: Joseph hands seed to a farmer beside five sheaves, four for the farmer and one set apart with a crown for Pharaoh.
    picture: |
      plowed-field
      pyramid 82 far size:0.7
      egyptian-man 16 offering joyful y:78 size:0.9
      joseph 54 left vizier offering happy holding:seeds y:78 size:0.95 focus
      sheaf 14 y:97 size:0.72
      sheaf 28 y:97 size:0.72
      sheaf 42 y:97 size:0.72
      sheaf 56 y:97 size:0.72
      sheaf 84 y:94 size:0.8
      crown on:sheaf
  - from: 27
    title: Joseph’s promise
    event: true
    alt: Joseph kneels and makes a promise by the bed of his old father, who is thinking of the family’s cave in Canaan.
    picture: |
      tent-interior dusk
      bed 34 size:0.95
      jacob on:bed 28 old sitting peaceful
      joseph 80 left vizier kneeling sad focus
      dream 62
      tomb in:dream sealed
      oak in:dream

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
