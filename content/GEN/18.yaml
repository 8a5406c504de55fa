title: Three visitors
story: God’s promise to Abraham
intro: It is the hottest part of the day, and Abraham is resting at the door of his tent. He looks up and sees that he has company.
talk: Abraham ran to welcome three strangers and gave them his very best. How can we make a guest feel welcome in our home?

speeches: |
  3 My lord | abraham | welcoming them
  5 Very well | three-visitors | kindly
  6 Quickly prepare | abraham | in a hurry
  9 Where is | three-visitors
  9 There, in | abraham | pointing
  10 I will certainly | god | promising
  12 After I | sarah | laughing to herself
  13 Why did | god | gently
  15 I didn’t | sarah | afraid
  15 No, but | god | kind but firm
  17 Will I hide | god | thoughtfully
  20 Because the | god | gravely
  23 Will you | abraham | pleading
  26 If I find | god | with mercy
  27 See now | abraham | humbly
  28 I will not | god
  29 What if | abraham | hopefully
  29 I will not | god
  30 Oh don’t | abraham | carefully
  30 I will not | god | patiently
  31 See now | abraham | growing braver
  31 I will not | god
  32 Oh don’t | abraham | very softly
  32 I will not | god | with mercy

scenes:
  - from: 1
    title: Guests under the oak
    event: true
    alt: Three shining visitors sit around a table under a great oak while Abraham brings them bread.
    picture: |
      void wide
      oak-of-mamre
      second-visitor 59 left blessing happy y:92 size:1.45
      first-visitor 38 seated happy y:94 size:1.3
      third-visitor 82 left seated happy y:94 size:1.3
      table 60 y:95 size:1.4 focus
      cup on:table color:gold size:1.1
      cakes on:table 52
      milk on:table 68 size:0.8
      abraham 11 offering happy holding:bread y:98 size:1.45
  - from: 9
    title: Sarah laughs
    event: true
    alt: Old Sarah laughs behind the flap of the tent as she listens to the three visitors outside.
    picture: |
      pasture noon close
      oak 76 back size:1.2
      second-visitor 75 back left speaking y:70.5 size:1.1
      first-visitor 60 back seated y:71
      third-visitor 89 back left seated y:71
      table 75 back y:72
      sarah 33 thinking joyful size:1.1 y:102 focus
      tent-flap
  - from: 16
    title: Looking toward Sodom
    event: true
    alt: Abraham walks with the three visitors to a hilltop, where they look down at a faraway city.
    picture: |
      summit afternoon wide
      city 82 far size:1.2 y:58
      third-visitor 17 walking size:1.15
      first-visitor 38 walking size:1.15
      second-visitor 59 pointing size:1.15 focus
      abraham 81 walking worried holding:staff y:98 size:1.15
  - from: 22
    title: What if there are ten?
    event: true
    alt: At dusk, Abraham kneels and pleads before a great light, thinking of ten people in the distant city.
    picture: |
      summit dusk
      light 12
      city 82 far size:0.55
      abraham 32 left kneeling worried size:1.2 focus
      dream 68 y:25
      crowd in:dream ten happy

echoes: |
  6 make cakes
  14 Sarah will have a son
  18 a great and mighty nation
  32 just once more

questions: |
  100 | 2 | How many visitors came to Abraham’s tent by the oaks of Mamre? | Three | Two | Five | Twelve
  200 | 12 | What did Sarah do when she overheard that she would have a son? | She laughed | She fainted | She sang | She danced
  300 | 8 | Where did Abraham’s visitors eat their meal? | Under the tree | Inside the tent | Beside the well | On the roof
  400 | 32 | What was the smallest number of righteous people for whom Abraham asked God to spare Sodom? | Ten | Five | Twenty | One
  500 | 27 | What did Abraham call himself as he pleaded for Sodom? | Dust and ashes | A stranger and a guest | A worm and no man | Grass of the field

quotations: |
  15 I didn’t laugh
  25 Shouldn’t the Judge of all the earth do right

puzzleWords: |
  1 Mamre | Three visitors came to Abraham by its oaks
