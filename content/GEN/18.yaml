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
  - from: 9
    title: Sarah laughs
    event: true
    alt: Old Sarah laughs behind the flap of the tent as she listens to the three visitors outside.
  - from: 16
    title: Looking toward Sodom
    event: true
    alt: Abraham walks with the three visitors to a hilltop, where they look down at a faraway city.
  - from: 22
    title: What if there are ten?
    event: true
    alt: At dusk, Abraham kneels and pleads before a great light, thinking of ten people in the distant city.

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
