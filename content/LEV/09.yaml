title: Fire from the LORD
story: The first priests
intro: Aaron has waited seven days at the door of the Tent. This morning he goes to the altar for the very first time, and everyone is watching.
talk: When the people saw God’s glory, they shouted and bowed to the ground. What have you seen that was so wonderful it made you shout, or go very quiet?
speeches: |
  2 Take a calf | moses | full of hope
  6 This is the thing | moses | calling out
  7 Draw near | moses | encouraging
scenes:
  - from: 1
    title: The eighth day
    event: true
    alt: At sunrise Moses calls Aaron forward, with a calf, a ram, a goat and a lamb waiting in a row.
    picture: |
      camp dawn
      moses 30 middle pointing happy holding:staff
      aaron 62 middle vestments left walking amazed focus
      calf 15 y:97 size:0.9
      ram 43 y:97 size:0.85
      goat 69 y:97 size:0.85
      lamb 90 y:97 size:0.9
  - from: 8
    title: Aaron’s first offering
    event: true
    alt: Aaron lifts a bowl at the altar for the first time, with his calf beside him and a son bringing flour.
    picture: |
      tabernacle-court noon
      bronze-altar 78 size:0.85
      smoke on:bronze-altar
      aaron 46 vestments reaching peaceful holding:bowl focus
      eleazar 11 offering holding:flour y:86
      calf 27 y:99 size:0.95
  - from: 22
    title: The glory appears
    event: true
    alt: Fire streams from the shining cloud onto the altar as Aaron lifts his hands and the people fall on their faces.
    picture: |
      tabernacle-court dusk wide
      fire-torrent 50 y:72
      bronze-altar 50 size:1.2 focus
      glory-cloud 50 y:15 size:1.3
      aaron 22 vestments praising amazed size:1.2 y:86
      moses 79 left praising amazed size:1.2 y:86
      crowd 14 back kneeling amazed
      crowd 86 back left kneeling amazed
      man 17 prostrate y:98
      woman 83 left prostrate y:98
echoes: |
  1 On the eighth day
  23 blessed the people
  24 they shouted
questions: |
  100 | 24 | What came out from before the LORD on Aaron’s first day at the altar? | Fire | Rain | Wind | Snow
  200 | 22 | What did Aaron lift up when he first blessed the people? | His hands | His staff | A trumpet | A banner
  300 | 24 | What did the people do when God accepted Aaron’s first offering? | Shouted and fell on their faces | Ran away and hid in their tents | Danced and shook their tambourines | Wept and went quietly home
  400 | 1 | On which day did Moses call the newly consecrated Aaron to begin his work? | The eighth | The third | The tenth | The fortieth
  500 | 8 | Which animal was Aaron’s own sin offering on his first day at the altar? | A calf | A goat | A lamb | A dove
puzzleWords: |
  22 Aaron | He lifted his hands and blessed the people
