title: A path through the sea
story: Out of Egypt
intro: Israel has followed the cloud to the edge of the sea. Back in Egypt, Pharaoh is changing his mind.
talk: With the sea in front and an army behind, Moses said, “Don’t be afraid.” What can you pray when you feel stuck or scared?

speeches: |
  2 Speak to the | god
  5 What is this | pharaoh-of-exodus+servants-of-exodus-pharaoh | angrily
  11 Because there | israelites | terrified
  13 Don’t be afraid | moses | calling out
  15 Why do you | god | with power
  25 Let’s flee | army-of-pharaoh | panicking
  26 Stretch out | god | solemnly

scenes:
  - from: 1
    title: Pharaoh gives chase
    event: true
    alt: Pharaoh’s horses and chariots race across the desert in a cloud of dust.
    picture: |
      desert afternoon wide
      pyramid 50 far size:1.4
      egyptian-chariot 18 guard middle y:63 size:0.7
      egyptian-chariot 82 guard middle y:61 size:0.7
      egyptian-chariot 58 size:1.1 y:98 focus
  - from: 10
    title: Trapped by the sea
    event: true
    alt: Frightened families huddle on the shore with Moses, while the pillar of cloud stands between them and the chariots.
    picture: |
      seashore dusk wide
      egyptian-chariot 18 size:0.58 y:92
      pillar-of-cloud 44 size:0.85
      moses 60 speaking calm holding:staff size:1.2 focus
      crowd 85 few left afraid size:1.1
  - from: 21
    title: Walls of water
    event: true
    alt: Moses lifts his rod and the people walk on dry ground between two towering walls of water full of fish.
    picture: |
      parted-sea morning
      sea-crossing
      moses 34 raising y:97 size:0.75 focus
      girl 71 pointing amazed y:97 size:0.72
      lamb 57 y:97 size:0.65
  - from: 26
    title: Safe on the other side
    event: true
    alt: At sunrise great waves roll back over loose chariot wheels, while Moses and the people stand safe on the shore.
    picture: |
      seashore dawn
      sun 78 y:40
      closing-sea
      crowd 86 middle few left amazed
      moses 68 left raising y:97 focus

echoes: |
  9 horses and chariots
  13 Don’t be afraid
  22 on the dry ground
  31 they believed

questions: |
  100 | 21 | What happened when Moses stretched his hand over the sea so that Israel could escape? | The waters divided | A bridge appeared | Boats came | The waves froze
  200 | 22 | What were the waters like on each side as Israel crossed the sea? | A wall | A blanket | A rainbow | A staircase
  300 | 25 | What did the Egyptian army lose in the middle of the sea, so that it could hardly move? | Wheels | Helmets | Saddles | Sandals
  400 | 21 | What did God use all night to drive back the sea? | A strong east wind | A great earthquake | A burning heat | A heavy hailstorm
  500 | 7 | How many chosen chariots did Pharaoh take after Israel? | Six hundred | Three hundred | Nine hundred | Twelve hundred

quotations: |
  13 Don’t be afraid. Stand still ... of the LORD
  25 Let’s flee from the face of Israel

puzzleWords: |
  2 Migdol | Israel camped between this place and the sea
  30 Israel | The people who walked through the sea
