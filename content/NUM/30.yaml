title: Keep your word
story: Feasts and promises
intro: A vow is a serious promise made to God. Moses explains how vows worked in the families of ancient Israel.
talk: God wants us to do what we say we will do. What is one promise you have made, and how is it going?

speeches: |
  1 This is the | moses | seriously

scenes:
  - from: 1
    title: A promise to God
    alt: A girl raises her hand to make a promise to God, while her father listens at the tent door.
    picture: |
      desert morning close
      tent 74 middle size:0.8
      light 25
      girl 28 waving peaceful size:1.2 focus
      man 76 left thinking happy
  - from: 6
    title: Promises in a family
    alt: A wife and husband sit talking over a promise by a small lamp inside their tent.
    picture: |
      tent-interior night close
      woman 22 kneeling happy focus
      man 80 left sitting peaceful
      glow 51 size:0.6
      stool 51 size:0.8
      lamp on:stool size:1.3

echoes: |
  4 her father hears
  8 The LORD will forgive her

questions: |
  100 | 2 | What did Moses say a man who makes a vow must not break? | His word | His staff | His jar | His sandal
  200 | 4 | In Moses’ law on vows, who listens to the vow of a young woman living at home? | Her father | Her cousin | Her neighbor | Her teacher
  300 | 5 | What will the LORD do if a young woman is forbidden to keep her vow? | Forgive her | Punish her | Forget her | Test her
  400 | 7 | What happens to a wife’s vows if her husband hears them and says nothing? | They shall stand | They are canceled | They wait a year | They go to a judge
  500 | 1 | To whom did Moses give the law about vows? | The heads of the tribes | The sons of Aaron | The army captains | The elders of Midian

puzzleWords: |
  1 Moses | He taught the tribes to keep their promises
