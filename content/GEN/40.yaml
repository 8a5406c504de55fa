title: The cup bearer and the baker
story: Joseph the dreamer
intro: Joseph is in prison, though he has done nothing wrong. One day, two new prisoners arrive from Pharaoh’s own palace.
talk: Even in prison, Joseph noticed that two people looked sad and asked them why. How can you tell when someone is sad, and what could you say?

speeches: |
  7 Why do | joseph | kindly
  8 We have dreamed | chief-cup-bearer+chief-baker | gloomily
  8 Don’t interpretations | joseph | encouraging
  9 In my dream | chief-cup-bearer | remembering
  12 This is its | joseph | with good news
  16 I also | chief-baker | hopefully
  18 This is its | joseph | slowly and sadly

scenes:
  - from: 1
    title: Two sad faces
    event: true
    alt: Joseph brings breakfast to the cup bearer and the baker, who sit gloomily on the prison floor.
    picture: |
      prison dawn
      joseph 18 prisoner offering worried holding:bowl size:1.1
      cupbearer 56 left sitting sad size:1.15 focus
      baker 83 left sitting sad size:1.15
  - from: 9
    title: Three branches
    event: true
    alt: The cup bearer tells Joseph his dream of a vine with three branches of grapes above a golden cup.
    picture: |
      prison
      cupbearer 20 speaking happy
      joseph 74 left prisoner sitting happy
      dream 63 golden size:1.2 y:28 focus
      three-branch-vine in:dream 42 size:1.5
      cup in:dream 88 color:gold
  - from: 16
    title: Three baskets
    event: true
    alt: Birds peck at the bread in three baskets stacked on the baker’s head.
    picture: |
      prison afternoon
      baker 38 balancing worried holding:bakers-baskets y:98 size:1.1 focus
      raven 18 y:20
      sparrow 56 left y:18
      raven 64 left y:32
      joseph 80 left prisoner thinking sad
  - from: 20
    title: Pharaoh’s birthday
    event: true
    alt: At a birthday feast hung with garlands, the happy cup bearer hands Pharaoh his cup.
    picture: |
      palace
      throne 80 left
      pharaoh-of-joseph on:throne reaching happy
      cupbearer 36 offering joyful holding:cup+gold focus
      table 12 size:0.7
      cakes on:table size:1.4
      flower-garlands

notes: |
  19 | violent | Joseph has to tell the baker the sad news that in three days Pharaoh will have him put to death.

echoes: |
  8 We have dreamed a dream
  14 remember me
  16 three baskets of white bread
  20 he made a feast

questions: |
  100 | 17 | In the baker’s dream, who ate the food out of the basket? | Birds | Mice | Goats | Monkeys
  200 | 11 | In the cup bearer’s dream, which fruit did he press into Pharaoh’s cup? | Grapes | Figs | Apples | Pomegranates
  300 | 23 | What did the cup bearer do about Joseph after he got his job back? | He forgot him | He visited him | He sent him bread | He set him free
  400 | 12 | What did Joseph say that the three branches in the cup bearer’s dream were? | Three days | Three years | Three kings | Three sons
  500 | 20 | On what occasion did Pharaoh give the cup bearer his job back? | Pharaoh’s birthday | Pharaoh’s wedding | The harvest feast | The new year

quotations: |
  7 Why do you look so sad today
  16 three baskets of white bread were on my head

puzzleWords: |
  2 Pharaoh | What the king of Egypt was called
