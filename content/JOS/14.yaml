title: Give me this hill country
story: Sharing out the land
intro: Long ago, twelve spies explored Canaan, and only Joshua and Caleb trusted God. Caleb was made a promise that day, and he has not forgotten it.
talk: Caleb followed God with his whole heart, even when he was very old. Who is an older person whose faith you would like to have?

speeches: |
  6 You know | caleb | old but strong

scenes:
  - from: 1
    title: Sharing by lot
    event: true
    alt: Eleazar the priest and old Joshua cast lots on a table beneath the banners of the tribes.
    picture: |
      camp noon
      banner 32 middle lion
      banner 50 middle ship
      banner 68 middle deer
      table 50
      lots on:table size:2 focus
      eleazar 13 vestments offering
      joshua 87 old left offering
  - from: 6
    title: Eighty-five and still strong
    event: true
    alt: White-bearded Caleb lifts his staff high toward the hill country, and old Joshua is amazed.
    picture: |
      hills morning close
      mountain 55 far
      caleb 30 old raising joyful focus
      joshua 78 old left shrugging amazed
  - from: 13
    title: Hebron for Caleb
    event: true
    alt: Joshua blesses kneeling Caleb among the grapevines of Hebron.
    picture: |
      vineyard sunset
      city 70 far
      joshua 28 old blessing happy
      caleb 56 old left praying focus
      basket 82 fruit size:1.3

echoes: |
  5 they divided the land
  11 I am as strong today
  13 Joshua blessed him

questions: |
  100 | 11 | How did old Caleb say he felt when he asked Joshua for his land? | As strong as ever | Too tired to walk | Afraid of the giants | Sick and hungry
  200 | 12 | What kind of land did Caleb ask Joshua for? | Hill country | Seashore | River valley | Flat desert
  300 | 13 | Which city did Joshua give to Caleb? | Hebron | Jericho | Shiloh | Bethel
  400 | 10 | How old was Caleb when he asked for his inheritance? | Eighty-five | Sixty-five | Seventy-five | Ninety-five
  500 | 7 | From where had Moses sent Caleb to spy out the land? | Kadesh Barnea | Mount Sinai | Kiriath Jearim | Baal Peor

quotations: |
  10 I am eighty-five years old, today
  12 give me this hill country

puzzleWords: |
  6 Caleb | He was still strong at eighty-five
  13 Hebron | The city given to Caleb
