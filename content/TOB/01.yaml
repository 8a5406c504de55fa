title: Faithful far from home
story: Tobit’s troubles
intro: Long after the days of Ruth, the Assyrians carry many Israelites off to their great city. One of them tells us his own story.
talk: Tobit kept doing right when nobody around him did. When is it hard to be the only one?

storyteller: |
  3-22 | tobit

notes: |
  17-18 | violent | Tobit gives clothes to the poor, and secretly buries those whom the angry king has put to death.

scenes:
  - from: 1
    title: First fruits for Jerusalem
    event: true
    alt: Young Tobit walks alone up to the temple with a basket of fruit and a lamb.
    picture: |
      hills morning medium
      tobit 28 offering adult happy holding:basket+fruit focus
      lamb 52 walking
      temple 72 middle size:0.8
  - from: 10
    title: Silver left in trust
    event: true
    alt: In a pillared hall, Tobit hands a bag of silver to Gabael beside an open chest.
    picture: |
      hall afternoon close
      tobit 25 offering adult holding:money-bag focus
      gabael 77 left reaching happy
      chest 52 open size:0.8
  - from: 16
    title: Bread for the hungry
    event: true
    alt: Under the walls of Nineveh, Tobit gives bread to a poor man and a hungry child.
    picture: |
      assyrian-city afternoon medium
      tobit 28 offering happy holding:bread focus
      poor-man 60 left kneeling happy
      girl 83 left reaching amazed
      basket 11 bread

echoes: |
  3 all the days of my life
  12 I remembered God
  16 I gave my bread

questions: |
  100 | 16 | What did Tobit give to hungry people? | His bread | His sandals | His donkey | His tent
  200 | 9 | What was the name of Tobit’s son? | Tobias | Obed | Gabael | Joseph
  300 | 10 | To which city was Tobit carried away captive? | Nineveh | Babylon | Damascus | Ur
  400 | 14 | What did Tobit leave in trust with Gabael? | Ten talents of silver | Twelve jars of oil | Seven golden rings | A hundred sheep
  500 | 1 | To which tribe of Israel did Tobit belong? | Naphtali | Asher | Judah | Levi

puzzleWords: |
  1 Tobit | He gave his bread to the hungry in a foreign city
  3 Nineveh | The great city of the Assyrians
