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
  - from: 10
    title: Oil on Aaron’s head
    event: true
    alt: Aaron kneels as Moses pours golden oil on his head.
  - from: 14
    title: A bull and two rams
    event: true
    alt: Aaron and his sons lay their hands on a bull while two rams wait beside the altar.
  - from: 22
    title: Ear, thumb, toe and bread
    event: true
    alt: Moses fills Aaron’s hands with cakes from a great basket of unleavened bread.
  - from: 30
    title: Seven days at the door
    event: true
    alt: Aaron and his sons sit at the door of the Tent by night, with a cooking pot and a basket of bread.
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
