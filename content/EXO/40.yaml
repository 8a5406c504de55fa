title: Glory fills the tent
story: Building the tabernacle
intro: Almost a year has passed since Israel left Egypt. Every piece of the tabernacle is ready to be put together.
talk: Exodus begins with slaves crying out and ends with God living among them. Which part of the journey did you like best, and why?

speeches: |
  2 On the first | god | with joy

scenes:
  - from: 1
    title: A place for everything
    alt: Moses holds a horn of oil over the basin, the altar and the lamp stand, lined up in the morning light.
  - from: 17
    title: Up goes the tabernacle
    event: true
    alt: Moses and his helpers haul on ropes to pull the red covering over the golden boards.
  - from: 34
    title: The glory of the LORD
    event: true
    alt: A vast, shining cloud with fire in it rests on the tabernacle, and the people kneel all around.

echoes: |
  4 light its lamps
  33 Moses finished the work
  38 fire in the cloud

questions: |
  100 | 34 | What covered the Tent of Meeting when Moses had finished setting it up? | The cloud | Snow | Sand | A rainbow
  200 | 38 | What could Israel see over the finished tabernacle at night? | Fire | An eagle | A ladder | A crown
  300 | 35 | Why could Moses not go into the newly finished tabernacle? | God’s glory filled it | The door was sewn shut | Aaron forbade him | It was the Sabbath
  400 | 30 | What did Moses set between the Tent of Meeting and the altar? | The basin | The ark | The table | The lamp stand
  500 | 17 | On which day of the first month was the tabernacle raised up? | The first | The seventh | The tenth | The fourteenth

puzzleWords: |
  38 Israel | The people who followed the cloud on all their journeys
