title: A call from the Tent
story: Gifts for the altar
intro: The Tent of Meeting is finished, and God’s glory fills it. Now he calls Moses to tell the people how to bring him a gift.
talk: One family could bring a bull, and another only a dove, and God welcomed both. What is something small that you could give to God with your whole heart?
speeches: |
  2-9 Speak to the children ... | god | calling, welcoming
  10-13 If his offering ... | god | steadily
  14-17 If his offering ... | god | gently
scenes:
  - from: 1
    title: A bull from the herd
    alt: Light shines over the Tent of Meeting as Moses listens and a man lays his hand on the head of a great bull.
    picture: |
      tabernacle-court morning
      bull 66 left size:0.95 focus
      man 27 blessing peaceful
      moses 9 middle looking-up amazed holding:staff
      glory-cloud 50 y:18 size:0.8
  - from: 10
    title: A gift from the flock
    alt: A shepherd leads his best ram and goat to the altar, where a priest has laid wood on the fire.
    picture: |
      camp afternoon
      bronze-altar 68 middle
      smoke on:bronze-altar
      priest 90 middle left offering holding:firewood
      shepherd 14 walking happy holding:crook
      ram 42 walking focus
      goat 74 walking speckled
  - from: 14
    title: Even a little dove
    alt: A poor mother and her child bring two turtledoves to a smiling priest.
    picture: |
      tabernacle-court dawn close
      poor-woman 18 offering happy holding:dove+perched
      girl 46 offering happy holding:dove+perched focus
      priest 83 left speaking happy
notes: |
  15-17 | violent | The priest prepares the bird and offers it on the altar, and this small gift pleases the LORD too.

echoes: |
  1 the Tent of Meeting
  13 a pleasant aroma
  14 young pigeons
questions: |
  100 | 1 | Whom did the LORD call from the new Tent of Meeting, to teach about offerings? | Moses | Noah | Joseph | Jacob
  200 | 14 | Which birds could be brought as a burnt offering? | Turtledoves or pigeons | Peacocks or ostriches | Sparrows or nightingales | Storks or herons
  300 | 7 | Whose sons put the fire and wood on the altar for the burnt offering? | Aaron’s | Caleb’s | Joshua’s | Jethro’s
  400 | 4 | Where did a man lay his hand when he brought a bull as a burnt offering? | On its head | On its back | On the altar | On his heart
  500 | 11 | On which side of the altar was a sheep or goat killed for a burnt offering? | North | South | East | West
puzzleWords: |
  1 Moses | God called to him from the Tent of Meeting
