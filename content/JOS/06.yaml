title: The walls of Jericho
story: Jericho and Ai
intro: Jericho has barred its gates, and its walls are far too strong to climb. In one window hangs a scarlet cord.
talk: For six days the people marched and nothing seemed to happen. What good thing is worth doing again and again, even before you see it work?

speeches: |
  2 Behold, I | god | with authority
  6 Take up | joshua | giving orders
  7 Advance! March | joshua | loud and clear
  10 You shall | joshua | hushing them
  16 Shout, for | joshua | shouting
  22 Go into | joshua | urgently
  26 Cursed is | joshua | gravely

scenes:
  - from: 1
    title: A city shut tight
    event: true
    alt: Joshua listens in a beam of light outside the barred gate of Jericho.
    picture: |
      desert morning
      walled-jericho 56 back focus
      joshua 18 armored looking-up
      light-beam 18
      palm 93 middle
  - from: 8
    title: Once around, and not a word
    event: true
    alt: Seven priests with rams’ horns lead the golden ark in a great ring around Jericho’s walls.
    picture: |
      desert noon wide
      jericho-march focus
  - from: 15
    title: The wall falls flat
    event: true
    alt: The horns blast, the people shout, and the towers of Jericho tumble in clouds of dust.
    picture: |
      desert noon wide
      falling-jericho 50 back y:72 focus
      priest 11 blowing y:99 size:1.3
      priest 30 blowing y:96
      joshua 52 armored praising y:99 size:1.1
      soldier 70 left praising y:96
      priest 89 left blowing y:99 size:1.1
  - from: 22
    title: A promise kept to Rahab
    event: true
    alt: A spy leads Rahab and her family safely away from the piece of wall where the scarlet cord hangs.
    picture: |
      wilderness morning
      city 45 back ruined
      rahabs-tower 12 middle size:1.7
      rahab 60 walking joyful focus
      second-jericho-spy 86 left speaking happy
      elder 27 walking happy size:0.9
      girl 43 walking happy

notes: |
  17 | sexual | Joshua says that the city belongs to the LORD, and that Rahab and everyone in her house must be kept safe.
  21 | violent | The city is destroyed, with those who lived in it.
  22 | sexual | Joshua sends the two spies to bring Rahab out, as they promised.
  25 | sexual | Rahab and her family make their home with Israel, because she hid the spies.

echoes: |
  3 march around the city
  8 blew the trumpets
  20 the wall fell down flat
  27 the LORD was with Joshua

questions: |
  100 | 20 | What happened to Jericho’s wall when the people shouted? | It fell down flat | It turned to gold | It grew taller | It floated away
  200 | 15 | How many times did Israel march around Jericho on the last day? | Seven | Three | Ten | Twelve
  300 | 4 | What were the priests’ trumpets at Jericho made of? | Rams’ horns | Beaten silver | Sea shells | Cedar wood
  400 | 10 | What did Joshua forbid on the march around Jericho, until he gave the signal? | Speaking any word | Eating any bread | Carrying any weapon | Wearing any sandals
  500 | 24 | Where did Israel put the silver and gold of Jericho? | In the LORD’s treasury | In Joshua’s own tent | In the Jordan River | In a cave at Gilgal

quotations: |
  16 Shout, for the LORD ... the city

puzzleWords: |
  1 Jericho | Its wall fell down flat
  23 Rahab | She and her family were brought out safely
