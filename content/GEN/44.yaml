title: The silver cup
story: Joseph and his brothers
intro: The brothers still do not know who the ruler of Egypt really is. Joseph has one last test, to find out whether they have changed.
talk: Judah once sold a brother, and now he offers to take a brother’s place. How can you show that you are really sorry, and not just say it?

speeches: |
  1 Fill the | joseph | secretly
  4 Up, follow | joseph | quickly
  7 Why does | sons-of-jacob | shocked
  10 Now also | steward-of-joseph | calmly
  15 What deed | joseph | sternly
  16 What will | judah | in despair
  17 Far be it | joseph | testing them
  18 Oh, my lord | judah | pleading

scenes:
  - from: 1
    title: A secret in the sack
    event: true
    alt: By night, Joseph points as his steward slips a silver cup into the last sack of a long row.
    picture: |
      palace night
      sack 24 count:4 spread:36 y:97
      joseph 16 middle vizier pointing sly size:1.15
      sack 58 open size:1.3 y:97
      silver-cup 60 flying y:68 size:1.4 rotate:-20 focus
      steward 82 left offering sly
  - from: 6
    title: The cup is found
    event: true
    alt: On the road, the silver cup gleams in Benjamin’s open sack, and his brothers cry out.
    picture: |
      road dawn
      judah 30 middle weeping
      reuben 70 middle left shielding
      steward 11 pointing stern y:97
      silver-cup 50 size:1.8 y:86 rotate:10 focus
      sack 50 open size:1.6 y:99
      benjamin 86 left shrugging afraid y:98
  - from: 14
    title: Back before Joseph
    event: true
    alt: Joseph holds up the silver cup while Benjamin trembles and his brothers weep on their knees.
    picture: |
      palace
      josephs-brothers 22 five mourning size:0.7
      benjamin 52 standing afraid
      joseph 82 left vizier raising stern holding:silver-cup focus
  - from: 18
    title: Take me instead
    event: true
    alt: Judah kneels in front of Benjamin and pleads with Joseph, thinking of their sad old father.
    picture: |
      palace afternoon
      benjamin 10 weeping
      judah 36 kneeling crying size:1.1 focus
      joseph 84 left vizier thinking sad y:98
      dream 60 size:0.9 y:22
      jacob in:dream old mourning

echoes: |
  2 the silver cup
  11 each man opened his sack
  20 his father loves him

questions: |
  100 | 2 | What special thing of his own did Joseph have hidden in a brother’s sack? | A silver cup | A gold chain | A colorful coat | A signet ring
  200 | 12 | In whose sack did Joseph’s steward find what he was searching for? | Benjamin’s | Reuben’s | Simeon’s | Judah’s
  300 | 13 | What did Joseph’s brothers do after the steward had searched their sacks? | Tore their clothes and turned back | Dropped their grain and ran away | Left their brother and went home | Drew their swords and fought him
  400 | 33 | What did Judah beg Joseph to let him do? | Stay as a slave instead of the boy | Pay back double what had been taken | Go home and bring their old father | Plead for the boy before Pharaoh
  500 | 12 | In what order did Joseph’s steward search the brothers’ sacks? | From the oldest to the youngest | From the youngest to the oldest | From the heaviest to the lightest | From the nearest to the farthest

quotations: |
  33 please let your servant stay instead of the boy

puzzleWords: |
  14 Judah | He offered to take Benjamin’s place
