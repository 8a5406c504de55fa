title: Rahab and the scarlet cord
story: Crossing the Jordan
intro: Across the river stands Jericho, a city with mighty walls. Before Israel crosses, Joshua wants to know what is waiting there.
talk: Rahab had only heard stories about God, yet she trusted him and thought of her whole family. Which story about God would you tell to someone who did not know him?

speeches: |
  1 Go, view | joshua | secretly
  2 Behold, men | informer-at-jericho | alarmed
  3 Bring out | king-of-jericho | demanding
  4 Yes, the men | rahab | acting innocent
  9 I know | rahab | in a low voice
  14 Our life | spies-at-jericho | promising
  16 Go to | rahab | whispering quickly
  17 We will | spies-at-jericho | seriously
  21 Let it | rahab | agreeing
  24 Truly the | spies-at-jericho | excited

scenes:
  - from: 1
    title: Hidden under the flax
    event: true
    alt: On a rooftop at night, Rahab hides two spies under bundles of flax.
    picture: |
      rooftop dusk
      spies-under-flax 65 size:1.1 focus
      rahab 18 offering worried holding:sheaf
      lantern 35
      moon 80
  - from: 8
    title: Rahab’s request
    event: true
    alt: Under the stars Rahab points to heaven and begs the two spies to save her family.
    picture: |
      rooftop night starry close
      rahab 24 pointing-up worried focus
      first-jericho-spy 60 left sitting
      second-jericho-spy 87 left thinking
      lamp 42
  - from: 15
    title: Out through the window
    event: true
    alt: A spy climbs down a scarlet cord from Rahab’s window, high in the city wall.
    picture: |
      hills night starry
      rahabs-window
      second-jericho-spy 39 reaching flying y:62 size:0.8 worried focus
      first-jericho-spy 14 looking-up size:0.8
      moon 14 y:16
  - from: 22
    title: Three days in the hills
    event: true
    alt: The two spies sit hidden in a mountain cave while the king’s soldiers search the wrong way.
    picture: |
      cave afternoon
      first-jericho-spy 20 sitting sly size:1.15 focus
      second-jericho-spy 80 left sitting happy size:1.15 holding:bread
      soldier 44 back left shrugging
      soldier 58 back pointing
      waterskin 50

notes: |
  1 | sexual | Joshua secretly sends two spies to Jericho, and they stay at the house of a woman named Rahab.

echoes: |
  6 up to the roof
  14 Our life for yours
  15 through the window
  22 but didn’t find them

questions: |
  100 | 15 | How did Rahab help the spies get out of Jericho? | By a cord through a window | By a tunnel under the wall | In a cart full of straw | In a boat on the river
  200 | 21 | What color was the line that Rahab tied as a sign for Israel? | Scarlet | Blue | White | Purple
  300 | 6 | What did Rahab hide the two spies under? | Stalks of flax | Sacks of barley | Piles of wool | Branches of palm
  400 | 22 | How long did the two spies stay on the mountain after leaving Jericho? | Three days | One night | Seven days | Forty days
  500 | 10 | Which two Amorite kings did Rahab say that Jericho had heard about? | Sihon and Og | Balak and Eglon | Jabin and Jobab | Zebah and Zalmunna

quotations: |
  11 he is God in heaven ... earth beneath
  16 Go to the mountain ... find you

puzzleWords: |
  3 Rahab | She hid two spies on her roof
  2 Jericho | The walled city that the spies visited
