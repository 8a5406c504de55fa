title: Fat cows and thin cows
story: Joseph the dreamer
intro: Two whole years have passed, and Joseph is still forgotten in prison. Then one night, the king of Egypt sleeps very badly.
talk: When Pharaoh praised him, Joseph said that the answer would come from God. What are you good at, and how could you use that gift to help others?

speeches: |
  9 I remember | chief-cup-bearer | suddenly remembering
  15 I have dreamed | pharaoh-of-joseph | troubled
  16 It isn’t | joseph | humbly
  17 In my dream | pharaoh-of-joseph | with a shudder
  25 The dream | joseph | calm and clear
  38 Can we | pharaoh-of-joseph | amazed
  39 Because God | pharaoh-of-joseph | like a king
  41 Behold, I | pharaoh-of-joseph | grandly
  43 Bow the | heralds-of-joseph | shouting
  44 I am Pharaoh | pharaoh-of-joseph
  51 For | joseph
  51 God has | joseph | thankful
  52 For God | joseph | joyfully
  55 Go to | pharaoh-of-joseph | giving an order

scenes:
  - from: 1
    title: Pharaoh’s dream
    event: true
    alt: Pharaoh sleeps under a dream of seven fat cows and seven bony cows beside the river.
    picture: |
      palace night wide
      river-dream focus
      cow 26 fat y:25 size:0.5
      cow 50 fat y:25 size:0.5
      cow 74 fat y:25 size:0.5
      cow 17 fat y:35 size:0.55
      cow 39 fat y:35 size:0.55
      cow 61 fat y:35 size:0.55
      cow 83 fat y:35 size:0.55
      cow 28 thin left y:51 size:0.5
      cow 50 thin left y:51 size:0.5
      cow 72 thin left y:51 size:0.5
      cow 17 thin left y:61 size:0.55
      cow 39 thin left y:61 size:0.55
      cow 61 thin left y:61 size:0.55
      cow 83 thin left y:61 size:0.55
      bed 52 size:1.35 y:99
      pharaoh-of-joseph on:bed sleeping
  - from: 14
    title: Out of the dungeon
    event: true
    alt: From his throne, Pharaoh tells Joseph about seven plump heads of grain and seven withered ones.
    picture: |
      palace
      throne 18
      pharaoh-of-joseph on:throne shrugging
      joseph 76 left servant kneeling calm
      dream 66 size:1.1 y:26 focus
      seven-ears in:dream size:1.15
      seven-ears in:dream withered
  - from: 25
    title: Seven years and seven years
    alt: Joseph shows Pharaoh a land split in two, golden with wheat on one side and cracked and dry on the other.
    picture: |
      void
      plenty-and-famine
      joseph 36 servant welcoming calm size:1.15 y:96 focus
      pharaoh-of-joseph 70 left thinking amazed y:96
      basket 12 bread y:98
      withered-grain 90 y:97
  - from: 37
    title: Bow the knee!
    event: true
    alt: Joseph rides in a golden chariot, wearing fine linen and a gold chain, while the people bow.
    picture: |
      egypt noon wide
      horse 72 walking size:1.1 y:80 color:white
      chariot 36 size:1.25 y:80
      joseph on:chariot vizier waving joyful focus
      egyptian-man 14 bowing y:97
      egyptian-woman 60 left praying y:99
      egyptian-man 82 left bowing y:99
  - from: 46
    title: Grain like the sand
    event: true
    alt: Joseph and his two little sons stand before huge storehouses overflowing with golden grain.
    picture: |
      egypt afternoon
      granary 70 middle size:0.9
      grain-heap 78 size:1.5
      joseph 20 vizier welcoming focus
      manasseh 42 happy
      ephraim 56 praising size:0.85
      sack 90 open y:100

echoes: |
  2 up out of the river
  16 an answer of peace
  29 seven years of great plenty
  43 Bow the knee
  55 Go to Joseph

questions: |
  100 | 2 | Which animals came up out of the river in Pharaoh’s dream? | Cattle | Frogs | Crocodiles | Horses
  200 | 49 | What did Joseph store up in Egypt until he had to stop counting? | Grain | Gold | Bricks | Wool
  300 | 27 | What did Joseph say that the thin animals in Pharaoh’s dream meant? | Seven years of famine | Seven enemy kings | Seven days of darkness | Seven months of rain
  400 | 51-52 | What did Joseph name his two sons? | Manasseh and Ephraim | Perez and Zerah | Gershom and Eliezer | Nadab and Abihu
  500 | 46 | How old was Joseph when he stood before Pharaoh? | Thirty | Seventeen | Twenty-five | Forty

quotations: |
  16 It isn’t in me ... answer of peace
  9 I remember my faults today
  55 Go to Joseph ... to you, do

puzzleWords: |
  45 Asenath | Joseph’s Egyptian wife
