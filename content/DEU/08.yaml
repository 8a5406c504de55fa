title: Not by bread only
story: Hear, Israel!
intro: The hungry years are nearly over, and a land full of good food lies ahead. Moses knows that it is easy to forget God when your plate is full.
talk: Moses says to bless God after you have eaten and are full. Why is it easier to remember “please” than “thank you”?
speeches: |
  1-6 You shall observe ... | moses | like a father
  7-10 For the LORD ... | moses | with delight
  11-20 Beware lest ... | moses | warning
scenes:
  - from: 1
    title: He fed you with manna
    alt: Children gather white manna into baskets in the desert dawn.
    picture: |
      desert dawn close
      manna 50 scattered count:14 spread:90
      girl 26 gleaning joyful focus
      boy 76 left offering joyful holding:manna
      manna 50 size:1.5
      sparkles 50 y:32 size:1.5
      camp 50 far
  - from: 7
    title: A land of figs and honey
    alt: Wheat, grapes, figs, pomegranates, olives and honey crowd the banks of a sparkling brook.
    picture: |
      river morning
      fig-tree 16 back size:1.4
      olive-tree 84 back size:1.4
      vine 50 back
      sheaf 11 size:1.4
      grapes 30 size:1.8
      figs 48 size:1.5 focus
      pomegranate 67 size:1.4
      honey 86 size:1.6
      olives 58 y:100
      bee 80 y:62 size:0.7
  - from: 11
    title: Do not forget
    alt: A proud man admires his gold and fine house, his back turned on the desert’s snake, scorpion and gushing rock.
    picture: |
      desert noon
      house 84 back
      merchant 62 praising sly focus
      chest 86 open
      coins 76 y:99
      gushing-rock 20 middle size:0.8
      snake 13 size:0.85
      scorpion 36
echoes: |
  3 fed you with manna
  8 olive trees and honey
  15 snakes and scorpions
questions: |
  100 | 3 | What food did Moses say that God gave Israel when they were hungry in the wilderness? | Manna | Apples | Cheese | Fish
  200 | 3 | Moses said that man does not live by what only? | Bread | Water | Work | Sleep
  300 | 4 | What did not grow old during Israel’s forty years in the wilderness? | Their clothing | Their donkeys | Their leaders | Their tents
  400 | 15 | Besides venomous snakes, which creatures did Moses recall from the terrible wilderness? | Scorpions | Lions | Jackals | Vultures
  500 | 9 | Which metal did Moses say could be dug out of the good land’s hills? | Copper | Gold | Silver | Tin
quotations: |
  3 man does not live ... mouth
puzzleWords: |
  14 Egypt | Do not forget who brought you out of this land
