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
    alt: A farmer waves a poor mother and child toward the grain and grapes left at the corner of his field.
  - from: 11
    title: Love your neighbor
    alt: A boy lifts a big stone out of the path while a girl leads a blind man by the hand.
  - from: 19
    title: Wait for the fruit
    alt: A child waters the smallest of five trees that grow taller in a row, the last one full of fruit.
  - from: 32
    title: Gray heads and honest scales
    alt: Children stand to greet an old man in the market, where a seller weighs fairly for a stranger.
notes: |
  20-22 | sexual | A man who wrongs a slave woman promised in marriage must answer for it and seek forgiveness.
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
