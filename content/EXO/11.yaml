title: One more plague
story: The ten plagues
intro: Nine plagues have come, and nine times Pharaoh has refused. God gives one last warning, the saddest of all.
talk: God warned Pharaoh again and again before the last plague. Why do people who love us give us warnings?

speeches: |
  1 I will bring | god | gravely
  4 This is what | moses | sternly
  9 Pharaoh won’t | god

scenes:
  - from: 1
    title: Silver and gold
    event: true
    alt: An Egyptian woman at her door hands gold and silver jewelry to her Hebrew neighbor and a little girl.
    picture: |
      egypt morning
      doorway 84 open
      egyptian-woman 72 left offering happy holding:jewels focus
      woman 36 offering happy holding:necklace
      girl 13 happy holding:silver-cup
      chest 54 open
  - from: 4
    title: About midnight
    alt: Under the midnight moon, a dog lies quietly outside an Israelite home as Moses strides away from the palace.
    picture: |
      egypt night starry
      moon 50 full y:15
      doorway 84 open middle
      moses 18 left walking angry holding:staff
      dog 62 lying left size:2 focus

echoes: |
  2 jewels of gold
  7 a dog won’t even bark

questions: |
  100 | 7 | Which animal would not even make a sound at Israel on the night of the last plague? | A dog | A cat | A lion | A goose
  200 | 2 | What were the Israelites to ask their Egyptian neighbors for? | Silver and gold | Bread and cheese | Boats and oars | Swords and shields
  300 | 4 | At what time did Moses say the last plague would come? | Midnight | Sunrise | Noon | Sunset
  400 | 8 | How did Moses leave Pharaoh after warning him of the last plague? | In hot anger | In bitter tears | In great fear | In quiet joy
  500 | 3 | Just before the last plague, what was Moses in the sight of Pharaoh’s servants? | Very great | Very foolish | Very cruel | Very weak

puzzleWords: |
  3 Moses | He became very great in the eyes of Egypt
