title: Counting again by the Jordan
story: A new generation
intro: The children who left Egypt have grown up and have children of their own. Beside the Jordan River, it is time to count again.
talk: Each family in Israel remembered the names of its grandparents and great-grandparents. How far back can you name yours?

speeches: |
  2 Take a census | god | clearly
  4 Take a census | moses+eleazar | announcing
  53 To these the | god | promising
  65 They shall surely | god

scenes:
  - from: 1
    title: A new scroll of names
    event: true
    alt: Old Moses and Eleazar unroll a long scroll before young families beside the Jordan, with Jericho across the water.
    picture: |
      river morning
      city 78 back size:0.6
      moses 11 speaking
      census-scroll 38 size:0.9 focus
      eleazar 67 vestments left
      girl 83 left happy
      boy 93 left happy y:96
  - from: 19
    title: Family after family
    alt: Five sisters stand in a row from tallest to smallest beside Manasseh’s banner.
    picture: |
      camp noon
      banner 86 middle grain size:1.45
      mahlah 11 happy size:1.1
      noah-daughter-of-zelophehad 30 happy size:1.02
      hoglah 49 happy size:0.94 focus
      milcah-daughter-of-zelophehad 67 happy size:0.92
      tirzah 84 youth waving size:0.82
  - from: 35
    title: Grandparents and grandchildren
    alt: A grandmother sits with children gathered around her, under the banners of Benjamin, Asher and Naphtali.
    picture: |
      pasture afternoon
      banner 22 middle wolf size:1.3
      banner 50 middle olive size:1.3
      banner 78 middle deer size:1.3
      stool 18
      woman on:stool old speaking happy focus
      crowd 66 children several left sitting happy size:0.9
  - from: 52
    title: Land for large and small
    alt: Eleazar holds the lots, between a big family by a big field and a small family by a small one.
    picture: |
      hills noon wide
      field-plot 26 middle size:1.25 y:70
      field-plot 84 middle size:0.6 y:70
      crowd 22 families several happy size:0.85 y:97
      eleazar 57 vestments offering holding:lots size:1.3 focus
      woman 80 left happy size:0.85 y:97
      boy 90 left happy size:0.85 y:97
  - from: 63
    title: Only two are left
    alt: Gray-haired Caleb and Joshua greet each other at sunset among a crowd of children.
    picture: |
      camp sunset close
      crowd 50 middle children many happy
      caleb 34 old embracing happy focus
      joshua 66 old left embracing happy

echoes: |
  3 by the Jordan
  28 The sons of Joseph
  59 Miriam their sister

questions: |
  100 | 3 | Beside which river was Israel counted the second time? | The Jordan | The Nile | The Tigris | The Euphrates
  200 | 54 | After the second census, what was a tribe with more people to receive? | More inheritance | More livestock | More covered wagons | More manna
  300 | 63 | Which priest helped Moses with the second census? | Eleazar | Aaron | Nadab | Abihu
  400 | 55 | After the second census, how did God say the land should be divided? | By lot | By a race | By price | By age
  500 | 46 | What was the name of Asher’s daughter? | Serah | Tirzah | Dinah | Milcah

puzzleWords: |
  3 Jordan | The river beside which Israel was counted again
  65 Caleb | He and Joshua were left from the first count
