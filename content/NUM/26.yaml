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
  - from: 19
    title: Family after family
    alt: Five sisters stand in a row from tallest to smallest under Manasseh’s banner while a scribe writes their names.
  - from: 35
    title: Grandparents and grandchildren
    alt: A very old woman, Serah, sits under Asher’s banner with many children gathered around her.
  - from: 52
    title: Land for large and small
    alt: Eleazar draws a lot from a jar, between a big family by a big field and a small family by a small one.
  - from: 63
    title: Only two are left
    alt: Gray-haired Caleb and Joshua stand arm in arm at sunset among a crowd of young people.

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
