title: Love your neighbor as yourself
story: A holy people
intro: What does a holy person do all day? God’s answer is about grapes, wages, grandparents and strangers, and Jesus will call one line of it the second greatest commandment.
talk: God says to love your neighbor as yourself. What is one thing you like people to do for you, and whom could you do it for tomorrow?
speeches: |
  2-10 Speak to all ... | god | warmly, with majesty
  11-18 You shall not steal ... | god | clear and strong
  19-31 You shall keep my statutes ... | god | steadily
  32-37 You shall rise up ... | god | tenderly
scenes:
  - from: 1
    title: Leave some for the poor
    alt: A farmer leaves grain and fallen grapes for a poor mother and her child to gather.
    picture: |
      vineyard morning
      man 12 speaking happy
      sheaf 33 size:1.2
      grapes 47 size:1.4 y:98 rotate:70 focus
      girl 64 left offering joyful holding:grapes
      poor-woman 87 left offering joyful holding:basket+grain
  - from: 11
    title: Love your neighbor
    alt: A boy clears stones from the path while a girl guides a blind man, under a glowing heart.
    picture: |
      road afternoon
      boy 84 left offering happy holding:stone
      elder 22 reaching blind holding:staff focus
      girl 52 left reaching happy
      glowing-heart 62 y:28 size:1.2
      stone 70 y:98
  - from: 19
    title: Wait for the fruit
    alt: A child waters the smallest of five trees that grow taller in a row, the last one full of fruit.
    picture: |
      plowed-field morning
      fruit-tree 74 size:0.85 focus
      oak 50 middle size:0.5
      oak 30 middle size:0.36
      oak 10 middle size:0.25
      oak 42 size:0.15 y:98
      girl 20 pouring happy holding:pitcher y:99
  - from: 32
    title: Gray heads and honest scales
    alt: A boy bows to an old man in the market, where a seller weighs fairly for a stranger.
    picture: |
      street morning
      elder 15 walking joyful holding:staff
      boy 40 left bowing happy focus
      table 68 size:0.7
      scales on:table size:1.5
      merchant 54 middle happy
      stranger 90 left speaking happy
notes: |
  20-22 | sexual | A man who wrongs a slave woman promised in marriage must answer for it and seek forgiveness.
  28 | violent | God’s people must not hurt or mark their bodies, even when they mourn.
  29 | sexual | A father must protect his daughter’s honor.
echoes: |
  2 You shall be holy
  18 love your neighbor
  23 all kinds of trees
  34 love him as yourself
questions: |
  100 | 18 | God said, “You shall love your neighbor as” whom? | Yourself | A king | A guest | An angel
  200 | 10 | For whom were the fallen grapes of a vineyard to be left? | The poor and the foreigner | The priests and the Levites | The birds and the foxes | The judges and the elders
  300 | 14 | God said never to put a stumbling block in front of whom? | The blind | The deaf | The young | The rich
  400 | 32 | What did God say to do before a person with a gray head? | Rise up | Keep silent | Kneel down | Step aside
  500 | 25 | In which year could the Israelites first eat from a newly planted fruit tree? | The fifth | The third | The fourth | The seventh
quotations: |
  18 you shall love your neighbor ... yourself
puzzleWords: |
  34 Egypt | Be kind to strangers, for you were strangers there
