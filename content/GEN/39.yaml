title: The LORD was with Joseph
story: Joseph the dreamer
intro: Joseph has been sold as a slave in Egypt, far from everyone he knows. But he is not alone.
talk: Joseph did what was right and was still treated unfairly, but God stayed with him. What helps you keep doing right when things are not fair?

speeches: |
  7 Lie with | wife-of-potiphar
  8 Behold, my | joseph | firmly refusing
  12 Lie with | wife-of-potiphar
  14 Behold, he | wife-of-potiphar | lying loudly
  17 The Hebrew | wife-of-potiphar | accusing
  19 This is what | wife-of-potiphar | telling a lie

scenes:
  - from: 1
    title: In charge of the house
    event: true
    alt: Potiphar smiles as Joseph, holding a scroll, counts the jars and baskets of his fine Egyptian house.
    picture: |
      egypt
      jar 50 middle count:3
      joseph 28 servant standing happy holding:scroll size:1.2 focus
      basket 54 fruit
      sack 8
      basket 66 bread y:99
      potiphar 82 left welcoming
  - from: 7
    title: Joseph says no
    alt: Joseph runs out of the house, leaving his cloak in the hand of Potiphar’s angry wife.
    picture: |
      palace afternoon
      potiphars-wife 20 reaching angry
      cloak 42 flying y:62 size:0.85 rotate:-20
      joseph 76 servant running worried size:1.15 focus
  - from: 19
    title: Light in the prison
    event: true
    alt: In a beam of light, the keeper of the prison hands Joseph a big ring of keys.
    picture: |
      prison
      light-beam 28
      joseph 26 prisoner offering happy size:1.15
      key-ring 56 flying y:71 size:1.3 focus
      jailer 78 left offering happy

notes: |
  7-18 | sexual | Potiphar’s wife asks Joseph to do something wrong, and when he refuses to sin against God and runs away, she keeps his cloak and tells a lie about him.

echoes: |
  2 The LORD was with Joseph
  21 showed kindness to him

questions: |
  100 | 1 | To which country was Joseph taken after his brothers sold him? | Egypt | Moab | Edom | Assyria
  200 | 20 | Where did Joseph’s angry master put him? | In the prison | In the stable | In the kitchen | In a boat
  300 | 1 | Who bought Joseph from the Ishmaelites? | Potiphar | Pharaoh | Abimelech | Laban
  400 | 1 | What was the job of the officer who bought Joseph? | Captain of the guard | Chief cup bearer | Priest of On | Keeper of the grain
  500 | 6 | With Joseph running his house, what was the only thing that his master thought about? | The food which he ate | The horses which he rode | The clothes which he wore | The gold which he owned

puzzleWords: |
  1 Potiphar | The Egyptian officer who bought Joseph
  1 Egypt | The land where Joseph was a slave
