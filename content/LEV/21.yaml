title: The men who carry God’s bread
story: Priests, feasts and lamps
intro: The priests stand closest to God’s altar, so they live by stricter rules than anyone else. Even a priest who cannot serve there keeps his place at the table.
talk: A priest who was blind or lame still shared the holy bread with the others. How can we make sure that everyone has a place at our table and in our games?
speeches: |
  1-9 Speak to the priests ... | god | solemnly
  10-15 He who is the high ... | god | with dignity
  17 Say to Aaron | god | calmly
scenes:
  - from: 1
    title: Holy to their God
    alt: Bearded priests in white walk in a line, carrying bread to the altar.
    picture: |
      camp dawn
      priest 12 offering peaceful holding:bread
      priest 36 balancing holding:basket+bread focus
      priest 58 offering peaceful holding:flatbread
      bronze-altar 83 middle size:0.8
      smoke on:bronze-altar
  - from: 10
    title: The high priest’s crown
    alt: The high priest stands close, in his turban and golden crown, beside the anointing oil.
    picture: |
      tabernacle-court dawn portrait
      aaron 62 left vestments speaking peaceful focus
      stool 18 middle size:1.6
      oil-horn on:stool size:1.3
  - from: 16
    title: A place at the table
    alt: A young priest brings holy bread to a lame priest and a blind priest seated at the table.
    picture: |
      tent-interior afternoon
      table 44
      basket on:table bread size:1.25 focus
      priest 13 old seated happy holding:staff
      priest 68 left seated blind
      priest 89 youth left offering happy holding:bread
notes: |
  5 | violent | Priests must not shave their heads or hurt their bodies when they mourn.
  7 | sexual | A priest must choose his wife with special care, because he is holy to God.
  9 | sexual | A priest’s daughter who lives shamefully is severely punished.
  13-14 | sexual | The high priest must marry a woman of his own people who has never been married.
  20 | bodily | The list goes on to name other injuries and illnesses.
echoes: |
  6 They shall be holy
  12 the crown
  22 eat the bread
questions: |
  100 | 1 | Whose sons were the priests of Israel? | Aaron’s | Pharaoh’s | Joshua’s | Noah’s
  200 | 10 | What was the high priest never to let hang loose? | His hair | His sash | His sleeves | His sandals
  300 | 10 | What was the high priest never to do to his clothes? | Tear them | Wash them | Fold them | Mend them
  400 | 22 | What could a priest who was blind or lame still do? | Eat the bread of his God | Serve at the altar | Go near the veil | Offer the burnt offering
  500 | 12 | God said that the high priest has upon him “the crown of” what? | The anointing oil | The twelve tribes | The kingdom | Long life
puzzleWords: |
  17 Aaron | Every priest came from his family
