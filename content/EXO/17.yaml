title: Water from the rock
story: The road to Sinai
intro: God sends manna every morning. But at the next camp there is not a drop to drink, and an enemy is near.
talk: When Moses’ arms grew tired, Aaron and Hur held them up. Who in our family is tired, and how could you help?

speeches: |
  2 Give us water | israelites | demanding
  2 Why do you | moses | wearily
  3 Why have you | israelites | thirsty and cross
  4 What shall I | moses | crying out
  5 Walk on | god | calmly
  7 Is the LORD | israelites | doubting
  9 Choose men | moses | urgently
  14 Write this | god
  15 The LORD our | narrator
  16 The LORD has | moses

scenes:
  - from: 1
    title: Moses strikes the rock
    event: true
    alt: Moses strikes a great rock, and water gushes out for thirsty children and sheep.
    picture: |
      wilderness noon
      gushing-rock 52 size:1.1 focus
      moses 13 striking
      girl 76 left praising
      boy 90 left offering joyful holding:bowl
      lamb 40 grazing y:99
  - from: 8
    title: Steady until sunset
    event: true
    alt: Moses sits on a hilltop stone at sunset while Aaron and Hur hold up his arms.
    picture: |
      desert sunset
      sun 50 y:42
      sinai-heights
      crowd 86 far soldiers many holding:spear y:84
      upheld-arms 40 y:94 focus

echoes: |
  2 Give us water to drink
  12 steady until sunset

questions: |
  100 | 6 | What came out when Moses struck the rock in Horeb? | Water | Honey | Fire | Gold
  200 | 11 | What did Moses do on the hilltop to keep Israel winning against Amalek? | Held up his hand | Blew a trumpet | Beat a drum | Lit a fire
  300 | 10 | Who led Israel’s men in the fight with Amalek? | Joshua | Caleb | Jethro | Nadab
  400 | 12 | Which two men helped Moses when he grew tired on the hilltop? | Aaron and Hur | Nadab and Abihu | Eldad and Medad | Caleb and Hobab
  500 | 15 | What did Moses name the altar he built after Amalek was beaten? | The LORD our Banner | The LORD is Peace | The LORD will Provide | The LORD our Rock

quotations: |
  4 What shall I do ... stone me
  7 Is the LORD among us, or not

puzzleWords: |
  9 Joshua | He led the battle while Moses prayed on the hill
  8 Amalek | The enemy who attacked at Rephidim
