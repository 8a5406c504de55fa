title: Deborah under the palm tree
story: Deborah and Barak
intro: Ehud has died, and the people have forgotten God again. This time their enemy has chariots of iron, and their judge is a wise woman.
talk: Barak was ready to be brave if Deborah came with him. Whom do you like beside you for something hard, and who might need you?

speeches: |
  6 Hasn’t the | deborah | with authority
  8 If you | barak | nervously
  9 I will | deborah | firmly
  14 Go; for | deborah | rousing him
  18 Turn in | jael | sweetly
  19 Please give | sisera | panting
  20 Stand in | sisera | whispering
  22 Come, and | jael | calmly

scenes:
  - from: 1
    title: The judge under the palm
    event: true
    alt: Deborah sits under her tall palm tree and gives Barak God’s message, while a family waits its turn.
    picture: |
      pasture morning
      palm 24 middle size:1.3 y:84
      light 50
      stool 41 size:1.15
      deborah on:stool pointing happy focus
      barak 84 left speaking worried size:1.05
      crowd 10 back families few
      dates 20 y:97
      shield 66 y:96
  - from: 10
    title: Down from Mount Tabor
    event: true
    alt: Deborah points the way from Mount Tabor, Barak charges, and Sisera runs from his chariot.
    picture: |
      valley morning wide
      mount-tabor 30 back size:1.35
      light 30
      deborah 28 pointing happy y:39 size:0.85
      crowd 18 middle soldiers several running y:72 size:0.8
      barak 28 running stern holding:sword size:1.25 y:96 focus
      iron-chariot 58 rotate:10 size:1.15
      iron-chariot 68 back size:1.2
      sisera 85 running afraid size:1.2
  - from: 17
    title: Jael’s tent
    event: true
    alt: At the door of her tent Jael offers milk to tired Sisera.
    picture: |
      pasture sunset
      tent 30 middle size:0.9
      jael 34 offering holding:milk focus
      sisera 70 left walking tired
      goat 90 middle left

notes: |
  21-22 | violent | Jael kills Sisera while he sleeps, and shows Barak that his enemy is dead.

echoes: |
  5 Deborah’s palm tree
  9 I will surely go
  14 this is the day

questions: |
  100 | 5 | Under what kind of tree did the people come to Deborah? | A palm | An apple | A pine | A willow
  200 | 19 | What did Jael give Sisera when he asked for water? | Milk | Wine | Broth | Honey
  300 | 8 | Who told Deborah, “If you will go with me, then I will go”? | Barak | Heber | Ehud | Gideon
  400 | 14 | From which mountain did Israel’s army come down against Sisera? | Tabor | Carmel | Sinai | Nebo
  500 | 13 | How many iron chariots did Sisera gather? | Nine hundred | Six hundred | Three hundred | Twelve hundred

quotations: |
  8 If you will go with me, then I will go
  14 Hasn’t the LORD gone out before you
  20 Stand in the door of the tent

puzzleWords: |
  4 Deborah | The judge under the palm tree
  6 Barak | He would not go without Deborah
  17 Jael | Sisera ran to her tent
