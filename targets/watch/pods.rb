# Evaluated inside the Podfile's block for this target; the path is relative to ios/.
platform :watchos, '10.0'
pod 'NocturnWatchKit', path: '../watch'
