title: Aaron puts on the holy robes
story: The first priests
intro: The Tent is ready and the robes are sewn. Now the whole camp gathers to watch Moses make his own brother the first high priest.
talk: Aaron was washed, dressed in special clothes and anointed with oil. Where have you seen water, special clothes or holy oil at church?
speeches: |
  2 Take Aaron | god | solemnly
  5 This is the thing | moses | calling out
  31 Boil the meat | moses | earnestly
scenes:
  - from: 1
    title: Washed and dressed
    event: true
    alt: Beside the bronze basin, Moses dresses Aaron in the blue robe, jeweled breastplate and turban while the people watch.
    picture: |
      tabernacle-court morning
      crowd 14 back amazed
      basin 16
      aaron 50 vestments welcoming happy size:1.15 focus
      moses 84 left offering happy holding:sash
      glow 50 far size:3
  - from: 10
    title: Oil on Aaron’s head
    event: true
    alt: Aaron kneels as Moses pours golden oil on his head.
    picture: |
      tabernacle-court afternoon close
      moses 22 pointing-up peaceful
      aaron 56 vestments left praying size:0.92 focus
      oil-horn 46 flying y:30 rotate:50 size:1.1
      oil-stream 56 y:37 size:0.85
      basin 86 middle
  - from: 14
    title: A bull and two rams
    event: true
    alt: Aaron and a son lay their hands on a bull while Moses waits at the altar with two rams.
    picture: |
      camp afternoon
      bronze-altar 44 back y:60
      moses 60 back left y:61
      bull 50 left size:0.8 y:88 focus
      aaron 16 vestments blessing
      nadab 86 left blessing
      ram 34 y:100 size:0.65
      ram 68 left y:100 size:0.65
  - from: 22
    title: Ear, thumb, toe and bread
    event: true
    alt: Moses fills Aaron’s hands with bread, beneath pictures of an ear, a thumb and a big toe, each marked with red.
    picture: |
      camp sunset
      ear-thumb-toe 50 y:26 focus
      moses 22 offering happy holding:flatbread y:96
      aaron 78 vestments left offering calm holding:cakes y:96
      basket 50 bread size:1.8 y:96
  - from: 30
    title: Seven days at the door
    event: true
    alt: Under seven moons, Aaron and his four sons sit at the door of the Tent around a cooking pot.
    picture: |
      tabernacle-court night
      seven-moons 50 y:20
      aaron 14 vestments sitting peaceful focus
      nadab 33 middle sitting
      ithamar 50 middle sitting y:74
      abihu 67 middle left sitting asleep
      eleazar 86 left sitting tired
      campfire 50 y:97
      pot 50 y:97
      basket 68 bread y:99
echoes: |
  9 the holy crown
  11 seven times
  23 the great toe
  35 day and night
questions: |
  100 | 12 | What did Moses pour on Aaron’s head to make him high priest? | Oil | Milk | Honey | Wine
  200 | 6 | What did Moses do to Aaron and his sons before dressing them as priests? | Washed them | Fed them | Cut their hair | Gave them new names
  300 | 33 | How many days did Aaron and his sons stay at the Tent’s door when they became priests? | Seven | Three | Twelve | Forty
  400 | 23 | At Aaron’s consecration, Moses marked his right ear, his right thumb and what else? | His great toe | His forehead | His right knee | His shoulder
  500 | 8 | What did Moses put inside Aaron’s breastplate? | The Urim and Thummim | The stone tablets | A piece of manna | A sprig of hyssop
puzzleWords: |
  12 Aaron | Oil was poured on his head
  4 Moses | He dressed his brother in the holy robes
