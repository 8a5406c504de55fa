title: Ten brothers go to Egypt
story: Joseph and his brothers
intro: The famine has reached Canaan, and Jacob’s family is hungry. There is grain in Egypt, but nobody at home knows who is in charge of it.
talk: After twenty years, the brothers still felt bad about what they had done to Joseph. Why is it better to own up than to keep a wrong thing secret?

speeches: |
  1 Why do | jacob | impatiently
  2 Behold, I | jacob
  4 Lest perhaps | jacob | worried
  7 Where did | joseph | roughly
  7 From the | sons-of-jacob | bowing low
  9 You are spies | joseph | accusing
  10 No, my lord | sons-of-jacob | frightened
  12 No, but | joseph | sternly
  13 We, your | sons-of-jacob | explaining quickly
  14 It is like | joseph | acting tough
  18 Do this | joseph | more gently
  21 We are certainly | sons-of-jacob | ashamed
  22 Didn’t I | reuben | scolding
  28 My money | brother-who-finds-money | shocked
  28 What is | sons-of-jacob | trembling
  30 The man | sons-of-jacob
  36 You have | jacob | grieving
  37 Kill my | reuben | desperate
  38 My son | jacob | refusing

scenes:
  - from: 1
    title: Grain in Egypt
    event: true
    alt: Beside an empty basket, old Jacob keeps Benjamin close and sends his other sons off, thinking of Egypt’s grain.
    picture: |
      desert drought
      pyramid 84 back size:0.6 y:60
      josephs-brothers 76 five walking worried size:0.62 y:96
      benjamin 9 worried
      jacob 27 old pointing stern focus
      basket 48 empty y:97 size:1.3
      dream 60 size:0.9 y:20 golden
      sack in:dream open
      basket in:dream bread
      sheaf in:dream
  - from: 6
    title: You are spies!
    event: true
    alt: Ten worried brothers kneel before Joseph, who frowns at them in his Egyptian clothes.
    picture: |
      palace
      josephs-brothers 36 ten praying worried size:0.7
      joseph 82 left vizier refusing stern size:1.1 focus
  - from: 18
    title: Joseph hides his tears
    event: true
    alt: Joseph turns away to weep in the prison while his brothers argue and a guard stands by Simeon.
    picture: |
      prison
      josephs-brothers 52 middle three shrugging size:0.9
      simeon 78 middle left sad
      chains 78 middle y:83
      egyptian-guard 92 middle left
      joseph 20 left vizier weeping size:1.25 y:98 focus
  - from: 26
    title: Money in the sacks
    event: true
    alt: The brothers and their father stare in fright at silver shining in their open sacks of grain.
    picture: |
      tent-interior
      judah 12 shielding y:86
      reuben 37 shrugging amazed y:80 size:0.9
      levi 60 left thinking afraid y:80 size:0.9
      jacob 86 old left shielding y:86
      sack 26 open size:1.4 y:99
      sack 50 open size:1.5 y:99 focus
      sack 74 open size:1.4 y:99
      coins 26 flying y:77 size:1.3
      coins 50 flying y:76 size:1.4
      coins 74 flying y:77 size:1.3

notes: |
  37 | violent | Reuben makes a rash and desperate promise that he will bring Benjamin safely home.

echoes: |
  2 there is grain in Egypt
  11 we are honest men
  18 Do this, and live
  28 it is in my sack

questions: |
  100 | 3 | What did Joseph’s ten brothers go to Egypt to buy? | Grain | Horses | Coats | Jewels
  200 | 27 | On the way home from his first trip to Egypt, what did one brother find in his sack? | His money | A mouse | A letter | A golden ring
  300 | 4 | Which son did Jacob keep at home when the others first went to Egypt? | Benjamin | Judah | Reuben | Dan
  400 | 9 | What did Joseph accuse his brothers of being when they first came to Egypt? | Spies | Beggars | Runaways | Magicians
  500 | 24 | Which brother did Joseph bind and keep in Egypt? | Simeon | Levi | Reuben | Judah

quotations: |
  1 Why do you look at one another
  22 Didn’t I tell you ... you wouldn’t listen

puzzleWords: |
  24 Simeon | The brother who had to stay behind in Egypt
