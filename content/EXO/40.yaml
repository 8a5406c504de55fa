title: Glory fills the tent
story: Building the tabernacle
intro: Almost a year has passed since Israel left Egypt. Every piece of the tabernacle is ready to be put together.
talk: Exodus begins with slaves crying out and ends with God living among them. Which part of the journey did you like best, and why?

speeches: |
  2 On the first | god | with joy

scenes:
  - from: 1
    title: A place for everything
    alt: Moses lifts a horn of oil to anoint the basin and the altar, each in its place before the door of the Tent.
    picture: |
      tabernacle-court dawn
      light 50
      bronze-altar 78 unlit size:0.85 y:95
      moses 16 pointing-up calm y:96 focus
      oil-horn 35 flying y:48 rotate:50 size:1.3
      oil-stream 46 y:63 size:1.9
      basin 45 y:95
  - from: 17
    title: Up goes the tabernacle
    event: true
    alt: Moses and his helpers haul on ropes to pull the red covering over the golden boards.
    picture: |
      camp morning wide
      rising-tabernacle 42 size:1.25 y:86 focus
      man 86 left wrestling happy
      bezalel 94 left reaching happy y:97
      moses 24 pointing-up happy y:98
      tent-peg 50 y:98 size:0.7
      rope 64 y:98
  - from: 34
    title: The glory of the LORD
    event: true
    alt: A vast, shining cloud with fire in it rests on the tabernacle, and the people kneel all around.
    picture: |
      camp dusk starry wide
      glory-on-tabernacle
      crowd 18 kneeling amazed size:0.8 y:98
      crowd 82 left kneeling amazed size:0.8 y:98
      moses 50 praising size:0.8 y:98 focus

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
