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
    alt: Proud Korah and his friends point angrily at Aaron, while Moses bows with his face to the ground.
  - from: 16
    title: Two hundred fifty censers
    event: true
    alt: Rows of men holding smoking bronze censers face Aaron at the door of the Tent.
  - from: 25
    title: The ground splits
    alt: A great crack opens in the desert under three tilting tents as people run away.
  - from: 36
    title: A covering for the altar
    event: true
    alt: Eleazar watches a smith hammer a heap of bronze censers into flat plates for the altar.
  - from: 41
    title: Aaron runs to save them
    event: true
    alt: Aaron runs into the crowd swinging his censer, and its white smoke holds back a dark cloud.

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
