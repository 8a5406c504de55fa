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
    alt: Deborah sits under her tall palm tree and gives Barak God’s message.
    picture: |
      hills morning
      palm 32 size:1.05
      glow 32
      stool 32
      deborah on:stool pointing happy focus
      barak 74 left speaking worried
      crowd 56 back families few left
  - from: 10
    title: Down from Mount Tabor
    event: true
    alt: Deborah points the way from Mount Tabor, Barak charges, and Sisera runs from his chariot.
    picture: |
      valley cloudy wide
      mount-tabor 32 back size:1.35
      deborah 30 pointing y:37 size:0.85
      barak 32 running stern holding:sword size:1.2 focus
      crowd 12 middle soldiers few running
      chariot 60 color:gray rotate:14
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
