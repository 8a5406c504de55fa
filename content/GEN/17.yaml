title: New names
story: God’s promise to Abraham
intro: Abram is ninety-nine years old now, and Sarai still has no baby. God comes to make his promise bigger than ever.
talk: God gave Abraham and Sarah names that told of his plan for them. What do you know about your own name and why it was chosen?

speeches: |
  1 I am God | god | with majesty
  4 As for me | god | promising
  9 As for you | god | solemnly
  15 As for Sarai | god | warmly
  17 Will a child | abraham | laughing to himself
  18 Oh that | abraham | pleading
  19 No, but | god | kind and sure

scenes:
  - from: 1
    title: Abram becomes Abraham
    event: true
    alt: Abraham bows with his face to the ground under a great light filled with the golden crowns of kings to come.
    picture: |
      hills dusk
      light 50 burst y:34
      crown 22 flying y:44 rotate:-24
      crown 34 flying y:28 rotate:-12
      crown 50 flying y:20 size:1.2
      crown 66 flying y:28 rotate:12
      crown 78 flying y:44 rotate:24
      abraham 46 prostrate size:1.4 focus
  - from: 9
    title: A sign for every generation
    alt: Abraham holds a newborn boy in a ring of light, among the men and boys of his camp.
    picture: |
      camp dawn
      light 50 rings y:50 size:1.6
      crowd 16 middle few men happy
      crowd 84 middle few men left happy
      abraham 50 cradling size:1.1 focus
      ishmael 26 happy
      boy 73 left waving
  - from: 15
    title: Sarai becomes Sarah
    event: true
    alt: Old Abraham sits laughing beside an empty cradle as he pictures old Sarah with a baby and a crown.
    picture: |
      camp afternoon
      abraham 24 sitting joyful size:1.5 focus
      dream 62 golden y:28 size:1.15
      sarah in:dream 40 cradling joyful size:1.05
      crown in:dream 82 size:0.9
      cradle 74 size:1.3

notes: |
  10-14 | bodily | God tells Abraham that every boy in his family is to carry a sign of the covenant on his body, from eight days old.
  23-27 | bodily | That very day, Abraham, Ishmael and all the men of the house receive the sign of the covenant, just as God said.

echoes: |
  1 Walk before me
  9 keep my covenant
  16 I will bless her

questions: |
  100 | 5 | What new name did God give to Abram? | Abraham | Adam | Aaron | Abel
  200 | 15 | What new name did God give to Sarai? | Sarah | Rachel | Rebekah | Leah
  300 | 17 | What did Ishmael’s father do when God said that his ninety-year-old wife would have a son? | Fell on his face and laughed | Ran and told all his neighbors | Tore his clothes and wept | Built an altar of stones
  400 | 1 | What did God call himself when he appeared to Abram at ninety-nine? | God Almighty | God Most High | The Everlasting God | The God of Bethel
  500 | 20 | God said that Ishmael would be the father of how many princes? | Twelve | Seven | Ten | Seventy

quotations: |
  17 Will a child be born ... years old

puzzleWords: |
  5 Abraham | The new name of the father of many nations
  15 Sarah | The new name of Abraham’s wife
