title: Samson’s riddle
story: Samson
intro: The baby that the angel promised has grown up. His hair has never been cut, he is amazingly strong, and he likes to have his own way.
talk: Samson was stronger than a lion, but not stronger than his own temper. What helps you when you feel very angry?

speeches: |
  2 I have | samson | demanding
  3 Isn’t there | manoah+wife-of-manoah | dismayed
  3 Get her | samson | stubbornly
  12 Let me | samson | playfully
  13 Tell us | companions-of-samson | eagerly
  14 Out of | samson | mysteriously
  15 Entice your | companions-of-samson | threatening
  16 You just | wife-of-samson | sobbing
  16 Behold, I | samson | exasperated
  18 What is | companions-of-samson | smugly
  18 If you | samson | furious

scenes:
  - from: 1
    title: A lion in the vineyard
    event: true
    alt: A huge young lion springs roaring at long-haired Samson among the vines.
    picture: |
      vineyard afternoon
      samson 22 wrestling size:1.2
      lion 70 left roaring walking y:88 rotate:12 size:1.2 focus
      grapes 48 y:98
  - from: 8
    title: A handful of honey
    event: true
    alt: Bees buzz around Samson as he shares honey with his father and mother.
    picture: |
      road morning
      samson 22 offering joyful holding:honey size:1.1 focus
      manoahs-wife 62 left offering happy
      manoah 86 left happy
      bee 36 flying count:7 y:26 size:0.8
  - from: 10
    title: The riddle at the feast
    event: true
    alt: At the wedding table Samson tells his riddle, and the guests puzzle beside a line of prize clothes.
    picture: |
      vineyard afternoon
      washing-line 46 middle laundry size:0.9
      samson 17 speaking sly focus
      philistine 69 left thinking worried
      philistine 89 left thinking worried
      question-bubble 76 y:20
      table 44 y:97 size:0.9
      fruit 38 on:table
      cup 50 on:table
  - from: 15
    title: The secret slips out
    event: true
    alt: Samson’s bride weeps until he tells her the answer, a lion and honey.
    picture: |
      house-interior sunset
      samson 22 shrugging tired
      samsons-wife 68 left mourning focus
      dream 62
      lion in:dream
      honey in:dream

notes: |
  15 | violent | The guests frighten Samson’s wife with cruel threats, to make her find out the answer.

echoes: |
  5 a young lion roared
  8 a swarm of bees
  18 sweeter than honey

questions: |
  100 | 5 | Which animal roared at Samson by the vineyards? | A lion | A bear | A wolf | A leopard
  200 | 9 | What sweet food did Samson find and share with his parents? | Honey | Figs | Dates | Raisins
  300 | 16-17 | Who gave away the answer to Samson’s riddle? | His wife | His father | His mother | His servant
  400 | 12 | What prize did Samson offer for solving his riddle? | Thirty changes of clothing | Thirty pieces of silver | Thirty jars of new wine | Thirty young donkeys
  500 | 5 | Near which town’s vineyards did a wild animal roar at Samson? | Timnah | Gaza | Ashkelon | Ekron

quotations: |
  14 Out of the eater ... came out sweetness
  18 What is sweeter ... than a lion

puzzleWords: |
  1 Timnah | The town where Samson told his riddle
  1 Samson | He made a riddle about honey
