title: The wedding prayer
story: Tobias and the angel
intro: Tobias and Sarah are married, but everyone is afraid of the evil spirit. Will Tobias remember what his guide told him?
talk: The first thing that Tobias and Sarah did together was pray. What would you like us to pray for together tonight?

speeches: |
  4 Sister, arise | tobias | gently
  5 Blessed are you | tobias | praying
  8 Amen | sarah-of-ecbatana | with all her heart
  10 Lest he also | raguel | gloomily
  12 Send one of | raguel | anxiously
  15-17 Blessed are you ... | raguel | overjoyed
  21 and the rest ... rest | raguel
  21 when my wife ... | raguel

scenes:
  - from: 1
    title: Smoke and a prayer
    event: true
    alt: Tobias and Sarah kneel and pray at night, while smoke curls up from a bowl of incense between them.
    picture: |
      house-interior night close
      incense 50
      smoke 50
      tobias 24 praying peaceful focus
      sarah-of-ecbatana 76 left praying peaceful
  - from: 9
    title: Raguel digs in the dark
    event: true
    alt: Under the moon, a worried Raguel digs a hole while a smiling maid runs out with a lamp.
    picture: |
      orchard night
      dug-hole 56 y:96 size:0.85
      raguel 20 working worried holding:shovel size:1.15 y:96 focus
      first-maid-of-raguel 82 middle left running joyful holding:lamp size:1.15
  - from: 15
    title: Fourteen days of feasting
    event: true
    alt: Raguel lifts his hands in praise at sunrise, and Tobias and Sarah dance under a wedding canopy.
    picture: |
      orchard dawn medium
      canopy 62 middle size:1.3
      tobias 50 dancing joyful focus
      sarah-of-ecbatana 76 left dancing joyful holding:tambourine
      raguel 18 praising joyful
      basket 33 fruit

echoes: |
  8 Amen
  14 he was alive
  16 you have made me glad

questions: |
  100 | 4 | After their wedding supper, what did Tobias ask Sarah to get up and do? | Pray | Dance | Run away | Cook
  200 | 13 | What were Tobias and Sarah doing when the maidservant looked in? | Sleeping | Singing | Eating | Packing
  300 | 9 | What did Raguel dig in the night because he feared for Tobias? | A grave | A well | A tunnel | A ditch
  400 | 3 | To which land did the demon flee from the smoke? | Egypt | Media | Moab | Assyria
  500 | 19 | How many days did Raguel’s wedding feast for Tobias and Sarah last? | Fourteen | Seven | Three | Forty

quotations: |
  4 Sister, arise ...

puzzleWords: |
  3 Egypt | The land to which the demon fled
