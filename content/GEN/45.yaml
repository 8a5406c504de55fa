title: I am Joseph!
story: Joseph and his brothers
intro: Judah has just offered to become a slave so that Benjamin can go free. The ruler of Egypt cannot keep his secret one moment longer.
talk: Joseph could have paid his brothers back, but he said, “Come near to me.” What can you do to show someone that you have really forgiven them?

speeches: |
  1 Cause everyone | joseph | crying out
  3 I am Joseph | joseph | through tears
  4 Come near | joseph | gently
  4 I am Joseph | joseph | full of love
  16 Joseph’s brothers | household-of-pharaoh | spreading the news
  17 Tell your | pharaoh-of-joseph | delighted
  24 See that | joseph | with a smile
  26 Joseph is | sons-of-jacob | bursting with news
  28 It is enough | jacob | overjoyed

scenes:
  - from: 1
    title: The secret is out
    event: true
    alt: Joseph, without his headdress, throws his arms wide, and his amazed brothers remember the boy in the colorful coat.
    picture: |
      palace
      glow 70
      josephs-brothers 22 five shielding amazed size:0.8
      joseph 71 left revealed welcoming joyful size:1.25 y:97 focus
      dream 30 left size:0.85 y:20 golden
      joseph in:dream welcoming size:1.15
  - from: 14
    title: Hugs and tears
    event: true
    alt: Joseph and Benjamin hug and cry for joy while their brothers cheer around them.
    picture: |
      palace afternoon close
      josephs-brothers 14 middle three praising size:0.75
      judah 80 middle left praising size:0.8
      reuben 93 middle left waving size:0.8
      joseph 41 vizier embracing crying focus
      benjamin 62 left embracing joyful
  - from: 21
    title: Joseph is still alive
    event: true
    alt: Old Jacob lifts his hands for joy as Benjamin runs up ahead of a big wagon and a loaded donkey from Egypt.
    picture: |
      hills
      cart 76 middle left covered size:1.4 y:74
      jacob 16 old praising size:1.1 focus
      benjamin 44 left running joyful y:98 size:0.95
      donkey 78 left loaded size:0.8 y:99

echoes: |
  3 I am Joseph
  15 He kissed all his brothers
  26 Joseph is still alive

questions: |
  100 | 15 | What did Joseph do to his brothers after he told them who he was? | He kissed them | He chased them | He locked them up | He hid from them
  200 | 24 | What did Joseph tell his brothers not to do on the way home? | Quarrel | Sleep | Sing | Hurry
  300 | 27 | What did Jacob see that made him believe that Joseph was alive? | The wagons | A letter | A ring | The tunic
  400 | 10 | In which land did Joseph say that his family would live, near to him? | Goshen | Gilead | Midian | Shinar
  500 | 6 | When Joseph made himself known, how many years of famine were still to come? | Five | Two | Three | Seven

quotations: |
  5 God sent me before you to preserve life
  24 See that you don’t quarrel on the way

puzzleWords: |
  10 Goshen | The part of Egypt where Joseph’s family would live
