title: A pillar of cloud and fire
story: Out of Egypt
intro: Israel is free! Ahead lies a wilderness with no roads and no signposts. Who will show the way?
talk: God told parents to tell their children what he had done for them. Can a grown-up here tell about something God has done for your family?

speeches: |
  2 Sanctify to me | god | solemnly
  3 Remember this | moses | joyfully
  17 Lest perhaps | god | with care
  19 God will surely | joseph

scenes:
  - from: 1
    title: Tell your son
    alt: A father kneels by the flat bread and tells his little son how they walked away from the pyramids.
    picture: |
      desert sunset close
      man 28 kneeling happy focus
      boy 72 left sitting amazed color:teal
      flatbread 52 size:1.5
      dream 64
      pyramid in:dream
      crowd in:dream few walking happy
  - from: 11
    title: The firstborn belong to God
    alt: A mother holds her first baby while the father brings a lamb, beside a donkey and her foal.
    picture: |
      camp morning
      donkey 76 middle left bare
      donkey 84 left bare size:0.55
      light-beam 20
      woman 18 cradling
      man 46 cradling holding:lamb focus
  - from: 17
    title: God leads the way
    event: true
    alt: A towering pillar of fire lights the night desert, and the people follow it.
    picture: |
      desert night starry
      exodus-procession
      pillar-of-fire 78 middle focus
      moses 56 pointing-up holding:staff size:0.8
      girl 40 looking-up amazed size:0.8 y:96

echoes: |
  3 Remember this day
  14 What is this
  21 to give them light

questions: |
  100 | 21 | What gave Israel light at night as they left Egypt? | A pillar of fire | A bright star | A golden lamp | A rainbow
  200 | 21 | What led Israel by day as they left Egypt? | A pillar of cloud | A flock of doves | A line of stones | A white camel
  300 | 19 | Whose bones did Moses carry out of Egypt? | Joseph’s | Jacob’s | Abraham’s | Levi’s
  400 | 17 | Through whose land did God choose not to lead Israel, though it was near? | The Philistines | The Moabites | The Ammonites | The Midianites
  500 | 4 | In which month did Israel go out of Egypt? | Abib | Ziv | Elul | Adar

puzzleWords: |
  19 Joseph | Moses carried his bones out of Egypt
  20 Etham | A camp at the edge of the wilderness
