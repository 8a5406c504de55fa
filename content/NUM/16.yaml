title: Korah’s rebellion
story: The rod that blossomed
intro: Korah is a Levite with holy work of his own. But he wants Aaron’s place, and he is gathering a crowd.
talk: The people complained about Aaron, yet he ran to pray for them. How can you be good to someone who has been unfair to you?

speeches: |
  3 You take too | company-of-korah | accusing
  5 In the morning | moses | steadily
  8 Hear now | moses | reasoning
  12 We won’t come | dathan+abiram | defiantly
  15 Don’t respect | moses | very angry
  16 You and all | moses
  21 Separate yourselves | god | sternly
  22 God, the God | moses+aaron | pleading
  24 Speak to the | god
  26 Depart, please | moses | urgently
  28 Hereby you | moses | gravely
  34 Lest the earth | israelites | terrified
  37 Speak to Eleazar | god
  41 You have killed | israelites | blaming
  45 Get away | god
  46 Take your censer | moses | hurrying

scenes:
  - from: 1
    title: Korah wants to lead
    event: true
    alt: Proud Korah, with Dathan and Abiram behind him, points angrily at Aaron, while Moses falls to his knees in grief.
    picture: |
      camp cloudy
      dathan 7 middle angry
      abiram 19 middle angry
      korah 39 pointing angry size:1.05 focus
      moses 68 left mourning size:0.85 y:97
      aaron 89 left vestments worried
  - from: 16
    title: Two hundred fifty censers
    event: true
    alt: Korah and his men, behind a row of smoking bronze censers, face Aaron at the door of the Tent.
    picture: |
      tabernacle-court sunset
      crowd 24 middle men several stern y:76
      korah 52 holding:censer sly size:0.9 y:86 focus
      aaron 88 left vestments holding:censer
      censer 10 color:bronze size:1.5 y:97
      censer 25 color:bronze size:1.5 y:97
      censer 40 color:bronze size:1.5 y:97
  - from: 25
    title: The ground splits
    alt: A great crack opens in the desert under three tilting tents as people run away.
    picture: |
      desert afternoon wide
      korah-chasm focus
      man 12 left running afraid y:76
      woman 89 running afraid y:76
      boy 12 left running afraid y:98
      girl 89 running afraid y:98
  - from: 36
    title: A covering for the altar
    event: true
    alt: Eleazar watches a smith hammer a heap of bronze censers into flat plates for the altar.
    picture: |
      camp afternoon
      bronze-altar 68 back unlit size:1.4 y:74
      bezalel 14 working holding:hammer
      anvil 42
      bronze-plates on:anvil focus
      censer 62 color:bronze size:1.2 y:96
      censer 74 color:bronze size:1.2 y:98
      eleazar 90 left
  - from: 41
    title: Aaron runs to save them
    event: true
    alt: Aaron runs with his censer to shield the people, and its white smoke holds back a dark cloud.
    picture: |
      camp cloudy
      cloud 90 dark y:38
      cloud 94 dark y:54
      crowd 15 middle families few kneeling afraid
      incense-wall 63 y:68 size:0.95
      aaron 44 vestments running holding:censer worried focus

notes: |
  32-33 | violent | The rebels and their households are lost when the ground opens.
  35 | violent | The men who offered the incense die too.

echoes: |
  5 In the morning
  14 fields and vineyards
  46 carry it quickly

questions: |
  100 | 31 | What happened to the ground under the rebels Dathan and Abiram? | It split apart | It grew flowers | It turned to ice | It turned to gold
  200 | 12 | What did Dathan and Abiram answer when Moses sent for them? | We won’t come up | We are on our way | We are very sorry | We will come tomorrow
  300 | 47 | Who ran among the people with incense to stop the plague after Korah’s rebellion? | Aaron | Joshua | Caleb | Ithamar
  400 | 15 | Moses told God he had not taken even one of these from the rebels. What? | A donkey | A lamb | A shekel | A cloak
  500 | 39 | What was made from the bronze censers of Korah’s company? | A covering for the altar | A basin for the priests | A serpent on a pole | A pair of trumpets

quotations: |
  3 You take too much on yourself

puzzleWords: |
  1 Korah | The Levite who led a rebellion
  12 Dathan | Abiram’s brother, who would not come to Moses
