title: Locusts and darkness
story: The ten plagues
intro: Hail has flattened Egypt’s fields. A little green is left, and even Pharaoh’s servants are starting to worry.
talk: Moses would not go to worship God without the children and the old people. Why does God want everyone there, even the smallest?

speeches: |
  1 Go in to | god
  3 This is what | moses+aaron | boldly
  7 How long | servants-of-exodus-pharaoh | desperate
  8 Go, serve | pharaoh-of-exodus | suspicious
  9 We will go | moses | firmly
  10 The LORD be | pharaoh-of-exodus | mocking
  12 Stretch out | god
  16 I have sinned | pharaoh-of-exodus | in a hurry
  21 Stretch out | god | solemnly
  24 Go, serve | pharaoh-of-exodus | bargaining
  25 You must also | moses | standing firm
  28 Get away | pharaoh-of-exodus | furious
  29 You have spoken | moses | quietly

scenes:
  - from: 1
    title: The servants beg Pharaoh
    event: true
    alt: Pharaoh’s servants kneel and plead around his throne while Moses and Aaron walk out.
    picture: |
      palace afternoon
      moses 10 back left walking holding:staff size:1.3
      aaron 24 back left walking size:1.3
      throne 58
      pharaoh on:throne left thinking angry focus
      egyptian-man 28 kneeling crying
      egyptian-magician 87 left praying worried
  - from: 12
    title: The wind brings locusts
    event: true
    alt: A cloud of big locusts blows in over the Nile and strips the trees bare.
    picture: |
      nile noon drought
      locust-plague
      fruit-tree 84 bare back
      moses 22 raising
      locust 58 size:2.8 y:88 focus
      locust 87 left size:1.7 y:91
      withered-grain 40
  - from: 21
    title: Three days of darkness
    event: true
    alt: Egyptians grope through black darkness, while one Israelite family’s home glows with light.
    picture: |
      egypt night darkness
      light-in-goshen
      egyptian-man 14 reaching afraid
      egyptian-woman 38 left shielding focus

echoes: |
  9 We will go
  13 an east wind
  23 light in their dwellings

questions: |
  100 | 14-15 | Which insects ate every green thing in Egypt? | Locusts | Bees | Ants | Butterflies
  200 | 23 | What did the Israelites have in their homes while Egypt was dark? | Light | Music | Snow | Visitors
  300 | 22 | How long did the thick darkness cover Egypt? | Three days | Seven days | Twelve days | Forty days
  400 | 26 | Moses told Pharaoh that not even one of these would be left behind. What? | A hoof | A sandal | A feather | A tent peg
  500 | 19 | What ended the eighth plague in Egypt? | A strong west wind | A heavy night rain | A great flock of birds | A sudden hard frost

quotations: |
  7 Don’t you yet know that Egypt is destroyed
  28 Get away from me ... no more

puzzleWords: |
  7 Egypt | The land that was dark for three days
